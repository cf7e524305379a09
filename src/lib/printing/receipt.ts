import { formatCents, type Company } from '@vintem/domain';
import { html } from 'hono/html';
import type { TFunction } from 'i18next';

import { PRINT_COLORS, renderPage, type Markup } from './renderPage';

export interface ReceiptRow {
  label: string;
  /** A row with a null or empty value is omitted. */
  value: string | null;
}

interface ReceiptSection {
  title: string | null;
  rows: ReceiptRow[];
}

/** All text is translated and formatted. The layout adds the company and the tax disclaimer. */
export interface Receipt {
  title: string;
  amountCents: number;
  dateText: string;
  rows: ReceiptRow[];
  /** Titled groups of rows, printed after `rows`. */
  sections?: ReceiptSection[];
}

export type DocumentIssuer = Pick<Company, 'tradeName' | 'legalName' | 'taxIdDisplay'>;

const STYLES = `
  main { max-width: 135mm; margin: 0 auto }
  header { margin: 7mm 0 2mm; padding: 7mm; border-radius: 5mm; background: ${PRINT_COLORS['primary-soft']} }
  h1 { color: ${PRINT_COLORS.brand}; font-size: 13pt }
  h2 { margin-bottom: 1mm; font-size: 11pt }
  .amount { font-size: 30pt; font-weight: 700; line-height: 1.3; white-space: nowrap }
  section { padding: 4mm 0; border-bottom: 0.3mm dashed ${PRINT_COLORS.border} }
  dl div { display: flex; justify-content: space-between; gap: 6mm; padding: 1.5mm 0; break-inside: avoid }
  dt { flex: none; max-width: 55% }
  dd { font-weight: 500; text-align: right }
  footer { padding-top: 5mm; font-size: 9pt; text-align: center }
`;

export function renderReceiptHtml(
  t: TFunction,
  receipt: Receipt,
  issuer: DocumentIssuer,
  language: string,
): Promise<string> {
  return renderPage({
    language,
    appName: t('common.appName'),
    title: receipt.title,
    styles: STYLES,
    body: html`<header>
        <h1>${receipt.title}</h1>
        <p class="amount">${formatCents(receipt.amountCents)}</p>
        <p class="secondary">${receipt.dateText}</p>
      </header>
      ${listSections(t, receipt, issuer).map(renderSection)}
      <footer class="secondary">${t('receipts.disclaimer')}</footer>`,
  });
}

export function renderReceiptText(t: TFunction, receipt: Receipt, issuer: DocumentIssuer): string {
  const paragraphs = [
    [receipt.title, formatCents(receipt.amountCents), receipt.dateText],
    ...listSections(t, receipt, issuer).map(({ title, rows }) => [
      ...(title === null ? [] : [title]),
      ...rows.map(({ label, value }) => `${label}: ${value}`),
    ]),
    [t('receipts.disclaimer')],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

function listSections(t: TFunction, { rows, sections = [] }: Receipt, issuer: DocumentIssuer): ReceiptSection[] {
  const issuerRows = [
    { label: t('receipts.company'), value: issuer.tradeName },
    { label: t('receipts.legalName'), value: issuer.legalName === issuer.tradeName ? null : issuer.legalName },
    { label: t('receipts.taxId'), value: issuer.taxIdDisplay },
  ];
  return [{ title: null, rows }, ...sections, { title: null, rows: issuerRows }]
    .map((section) => ({ ...section, rows: section.rows.filter((row) => row.value) }))
    .filter((section) => section.rows.length > 0);
}

function renderSection({ title, rows }: ReceiptSection): Markup {
  return html`<section>
    ${title === null ? '' : html`<h2>${title}</h2>`}
    <dl>
      ${rows.map(
        ({ label, value }) =>
          html`<div>
            <dt class="secondary">${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </section>`;
}
