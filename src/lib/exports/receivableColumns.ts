import { formatBrazilianDate, type Receivable } from '@vintem/domain';

import { buildOriginColumns, type ColumnContext } from './commonColumns';
import type { CsvColumn } from './csv';

export function buildReceivableColumns(context: ColumnContext): CsvColumn<Receivable>[] {
  const { t } = context;
  const headers = t('exports.columns', { returnObjects: true });
  const statusNames = t('receivables.statuses', { returnObjects: true });
  const planNames = t('receivables.plans', { returnObjects: true });
  // A spreadsheet would read "1/3" as a date.
  const separator = t('exports.installmentSeparator');

  return [
    { header: headers.dueDate, getText: (receivable) => formatBrazilianDate(receivable.dueDate) },
    { header: t('common.status'), getText: (receivable) => statusNames[receivable.status] },
    ...buildOriginColumns(context),
    { header: headers.installment, getText: (row) => `${row.installmentNo} ${separator} ${row.installments}` },
    { header: headers.plan, getText: (receivable) => planNames[receivable.settlementPlan] },
    { header: t('common.gross'), getCents: (receivable) => receivable.grossCents },
    { header: t('common.fee'), getCents: (receivable) => receivable.feeCents },
    { header: t('common.net'), getCents: (receivable) => receivable.netCents },
    { header: headers.saleId, getText: (receivable) => receivable.saleId },
  ];
}
