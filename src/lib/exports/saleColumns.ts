import { formatBrazilianDate, getSaleStatusAt, isSaleReversed, type Sale, type SaleFee } from '@vintem/domain';

import { buildInstantColumns, buildOriginColumns, type ColumnContext } from './commonColumns';
import type { CsvColumn } from './csv';

export type SaleWithFee = Sale & { fee: SaleFee | undefined };

/** Gross, fee and net cover the sales that were approved, as revenue does, so an unpaid amount has its own column. */
export function buildSaleColumns(context: ColumnContext, getNow: () => Date): CsvColumn<SaleWithFee>[] {
  const { t } = context;
  const headers = t('exports.columns', { returnObjects: true });
  const statusNames = t('sales.statuses', { returnObjects: true });
  // A prefix keeps a spreadsheet from reading a code as a number and dropping its leading zeros.
  const numberPrefix = t('exports.numberPrefix');
  const formatCode = (code: string | null): string | null => code && `${numberPrefix} ${code}`;

  return [
    ...buildInstantColumns(t),
    { header: t('common.status'), getText: (sale) => statusNames[getSaleStatusAt(sale, getNow())] },
    ...buildOriginColumns(context),
    { header: headers.installments, getText: (sale) => `${sale.installments}x` },
    { header: t('common.gross'), getCents: (sale) => (sale.approvedAt === null ? null : sale.grossCents) },
    { header: t('common.fee'), getCents: (sale) => sale.fee?.feeCents },
    { header: t('common.net'), getCents: (sale) => sale.fee?.netCents },
    { header: headers.reversed, getCents: (sale) => (isSaleReversed(sale.status) ? sale.grossCents : null) },
    { header: headers.unpaid, getCents: (sale) => (sale.approvedAt === null ? sale.grossCents : null) },
    { header: headers.firstSettlement, getText: ({ settleDate }) => settleDate && formatBrazilianDate(settleDate) },
    { header: headers.cardBrand, getText: (sale) => sale.cardBrand },
    { header: headers.card, getText: ({ cardLast4 }) => cardLast4 && `**** ${cardLast4}` },
    { header: t('sales.references.nsu'), getText: (sale) => formatCode(sale.nsu) },
    { header: t('sales.references.authorizationCode'), getText: (sale) => formatCode(sale.authorizationCode) },
    { header: t('sales.references.endToEndId'), getText: (sale) => sale.endToEndId },
    { header: headers.description, getText: (sale) => sale.description },
    { header: t('sales.references.externalReference'), getText: (sale) => formatCode(sale.externalReference) },
    { header: headers.saleId, getText: (sale) => sale.id },
  ];
}
