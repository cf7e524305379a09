import { formatCents } from '@vintem/domain';
import type { TFunction } from 'i18next';

import type { Receipt, ReceiptRow } from '@/lib/printing/receipt';

import type { CountedAmount, DailyClosing } from './dailyClosing';

interface ClosingHeading {
  dateText: string;
  unitName: string;
  deviceLabel: string;
  issuedAtText: string;
  issuerName: string;
}

export function buildClosingReceipt(t: TFunction, closing: DailyClosing, heading: ClosingHeading): Receipt {
  const { approved, revenue, methods } = closing;

  function listMethodRows(outcome: 'approved' | 'refused' | 'refunded'): ReceiptRow[] {
    return methods
      .filter((totals) => totals[outcome].grossCents !== 0)
      .map((totals) => buildRow(t(`common.methods.${totals.method}`), totals[outcome], outcome === 'refunded'));
  }

  return {
    title: t('reports.closing.title'),
    amountCents: approved.grossCents,
    dateText: heading.dateText,
    rows: [
      { label: t('common.unit'), value: heading.unitName },
      { label: t('common.device'), value: heading.deviceLabel },
      { label: t('reports.sales'), value: String(approved.count) },
      { label: t('common.fees'), value: revenue && formatCents(revenue.feeCents) },
      { label: t('common.net'), value: revenue && formatCents(revenue.netCents) },
    ],
    sections: [
      { title: t('reports.dimensions.method'), rows: listMethodRows('approved') },
      { title: t('reports.closing.refused'), rows: listMethodRows('refused') },
      { title: t('reports.reversals.title'), rows: listMethodRows('refunded') },
      {
        title: null,
        rows: [
          { label: t('reports.closing.issuedAt'), value: heading.issuedAtText },
          { label: t('reports.closing.issuedBy'), value: heading.issuerName },
        ],
      },
    ],
  };
}

function buildRow(name: string, { count, grossCents }: CountedAmount, isDebit: boolean): ReceiptRow {
  return { label: count > 0 ? `${name} (${count})` : name, value: formatCents(isDebit ? -grossCents : grossCents) };
}
