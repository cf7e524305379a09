import { formatBrazilianDate, formatCents, formatSlipLine, getSaoPauloDate, parseSlipLine } from '@vintem/domain';
import { html } from 'hono/html';
import type { TFunction } from 'i18next';
import JsBarcode from 'jsbarcode';

import type { DocumentIssuer } from '@/lib/printing/receipt';
import { PRINT_COLORS, renderPage, type Markup } from '@/lib/printing/renderPage';

import type { ChargeSale } from './chargeSale';

interface Slip {
  sale: ChargeSale;
  line: string;
  issuer: DocumentIssuer;
}

// FEBRABAN's size for the 44-digit barcode, which also needs a 5 mm quiet zone at its left.
const BARCODE_WIDTH_MM = 103;
const BARCODE_HEIGHT_MM = 13;

const STYLES = `
  header { margin: 7mm 0; padding: 7mm; border-radius: 5mm; background: ${PRINT_COLORS['primary-soft']} }
  h1 { color: ${PRINT_COLORS.brand}; font-size: 13pt }
  .amount { font-size: 30pt; font-weight: 700; line-height: 1.3 }
  .line { font-size: 12pt; font-weight: 700; white-space: nowrap }
  .note { font-size: 8pt; text-align: right }
  .cut { margin: 12mm 0 6mm; border-bottom: 0.3mm dashed }
  .heading { display: flex; align-items: baseline; justify-content: space-between; padding-bottom: 1.5mm }
  .bank { padding: 0 5mm; border-right: 0.5mm solid; font-size: 16pt; font-weight: 700 }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 10pt }
  td { padding: 1.2mm 2mm; border: 0.25mm solid; vertical-align: top }
  td small { display: block; font-size: 7pt }
  .key { background: ${PRINT_COLORS.muted}; font-weight: 700 }
  .barcode { display: block; margin: 1mm 0 0 5mm }
`;

export function renderSlipHtml(t: TFunction, slip: Slip, language: string): Promise<string> {
  const { sale, line, issuer } = slip;
  return renderPage({
    language,
    appName: t('common.appName'),
    title: t('charges.slipPdf.title'),
    styles: STYLES,
    body: html`<header>
        <h1>${t('charges.slipPdf.title')} · ${issuer.tradeName}</h1>
        <p class="amount">${formatCents(sale.grossCents)}</p>
        <p>${t('charges.slipForm.dueDate')}: <strong>${formatDueDate(sale)}</strong></p>
      </header>
      <p class="secondary">${t('charges.slipPdf.instructions')}</p>
      <p class="line">${formatSlipLine(line)}</p>
      <p class="cut note secondary">${t('charges.slipPdf.cutLine')}</p>
      ${renderClearingForm(t, slip)}`,
  });
}

function renderClearingForm(t: TFunction, { sale, line, issuer }: Slip): Markup {
  const { payerName, payerTaxIdDisplay } = sale.charge;
  const issueDate = getSaoPauloDate(new Date(sale.createdAt));
  const parsedSlip = parseSlipLine(line, issueDate);
  if (!parsedSlip.success) throw new RangeError(`line of sale ${sale.id} failed with ${parsedSlip.error}`);

  return html`<div class="heading">
      <span class="bank">${line.slice(0, 3)}</span>
      <span class="line">${formatSlipLine(line)}</span>
    </div>
    <table>
      <tr>
        <td colspan="3"><small>${t('charges.slipPdf.paymentLocation')}</small>${t('charges.slipPdf.anyBank')}</td>
        <td class="key"><small>${t('charges.slipForm.dueDate')}</small>${formatDueDate(sale)}</td>
      </tr>
      <tr>
        <td colspan="3"><small>${t('charges.slipPdf.payee')}</small>${issuer.legalName} · ${issuer.taxIdDisplay}</td>
        <td class="key"><small>${t('charges.slipPdf.amount')}</small>${formatCents(sale.grossCents)}</td>
      </tr>
      <tr>
        <td colspan="3"><small>${t('charges.slipPdf.reference')}</small>${sale.providerRef}</td>
        <td><small>${t('charges.slipPdf.issueDate')}</small>${formatBrazilianDate(issueDate)}</td>
      </tr>
      ${
        sale.description &&
        html`<tr>
          <td colspan="4"><small>${t('sales.references.description')}</small>${sale.description}</td>
        </tr>`
      }
      <tr>
        <td colspan="4"><small>${t('sales.references.payer')}</small>${payerName} · ${payerTaxIdDisplay}</td>
      </tr>
    </table>
    <p class="note secondary">${t('charges.slipPdf.clearingForm')}</p>
    ${renderBarcode(parsedSlip.data.barcode, t('charges.slipPdf.barcode'))}`;
}

function formatDueDate({ charge }: ChargeSale): string | null {
  return charge.dueDate && formatBrazilianDate(charge.dueDate);
}

function renderBarcode(barcode: string, label: string): Markup {
  // Given a plain object, JsBarcode draws nothing and stores the modules in it: 1 for a bar, 0 for a space.
  const target: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(target, barcode, { format: 'ITF' });
  const modules = target.encodings.map((encoding) => encoding.data).join('');
  const path = modules.replace(/(1+)0*/g, (_, bar: string, x: number) => `M${x} 0h${bar.length}v1H${x}z`);

  return html`<svg
    class="barcode"
    role="img"
    aria-label="${label}"
    width="${BARCODE_WIDTH_MM}mm"
    height="${BARCODE_HEIGHT_MM}mm"
    viewBox="0 0 ${modules.length} 1"
    preserveAspectRatio="none"
  >
    <path d="${path}" fill="${PRINT_COLORS.black}" />
  </svg>`;
}
