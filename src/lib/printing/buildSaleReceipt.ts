import type { Sale } from '@vintem/domain';
import type { TFunction } from 'i18next';

import type { DateFormat } from '../dateFormat';
import { formatSaleCard } from '../saleText';
import type { Receipt } from './receipt';

/** Takes only the `Sale` document, which holds no fee and no net amount. */
export function buildSaleReceipt(
  t: TFunction,
  { formatDateTime }: DateFormat,
  sale: Sale,
  unitName: string | null,
): Receipt {
  const statusChangedAt = sale.history.at(-1)?.at ?? sale.occurredAt;

  return {
    title: sale.status === 'refunded' ? t('receipts.sale.refundTitle') : t('receipts.sale.title'),
    amountCents: sale.grossCents,
    dateText: formatDateTime(sale.status === 'refunded' ? statusChangedAt : sale.occurredAt),
    rows: [
      { label: t('receipts.sale.soldAt'), value: sale.status === 'refunded' ? formatDateTime(sale.occurredAt) : null },
      { label: t('receipts.sale.method'), value: t(`common.methods.${sale.method}`) },
      {
        label: t('receipts.sale.installments'),
        value: sale.method === 'credit' ? t('receipts.sale.installmentCount', { count: sale.installments }) : null,
      },
      { label: t('sales.references.card'), value: formatSaleCard(t, sale) || null },
      { label: t('sales.references.description'), value: sale.description },
      { label: t('sales.references.payer'), value: sale.charge?.payerName ?? null },
      { label: t('common.unit'), value: unitName },
      { label: t('sales.references.nsu'), value: sale.nsu },
      { label: t('sales.references.authorizationCode'), value: sale.authorizationCode },
      { label: t('sales.references.endToEndId'), value: sale.endToEndId },
      { label: t('receipts.sale.id'), value: sale.id },
    ],
  };
}
