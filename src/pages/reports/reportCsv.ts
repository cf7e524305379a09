import {
  formatBrazilianDate,
  sumRevenue,
  type DateRange,
  type LedgerCell,
  type PaymentMethod,
  type Revenue,
} from '@vintem/domain';
import type { TFunction } from 'i18next';

import type { CsvColumn } from '@/lib/exports/csv';

import {
  filterCellsByRange,
  groupCells,
  hasReversals,
  sumReversals,
  type Dimension,
  type Grouping,
  type Reversals,
} from './reportTotals';

export interface ReportRow extends Revenue {
  range: DateRange;
  /** The unit or device, when the report is grouped. */
  groupKey: string | null;
  method: PaymentMethod | null;
  reversals: Reversals;
}

/** One row for each bucket, group and method with activity. No row is a subtotal, so any column can be summed. */
export function listReportRows(cells: LedgerCell[], buckets: DateRange[], grouping: Grouping | null): ReportRow[] {
  return buckets
    .flatMap((range) => {
      const bucketCells = filterCellsByRange(cells, range);
      const groups = grouping ? groupCells(bucketCells, grouping) : [[null, bucketCells] as const];
      return groups.flatMap(([groupKey, groupedCells]) =>
        groupCells(groupedCells, 'method').map(([method, rowCells]) => ({
          range,
          groupKey,
          method,
          ...sumRevenue(rowCells),
          reversals: sumReversals(rowCells),
        })),
      );
    })
    .filter((row) => row.saleCount > 0 || hasReversals(row.reversals));
}

export function buildReportColumns(
  t: TFunction,
  grouping: Grouping | null,
  getName: (dimension: Dimension, key: string | null) => string,
): CsvColumn<ReportRow>[] {
  const groupHeader = grouping === 'unitId' ? t('common.unit') : t('common.device');
  return [
    { header: t('reports.csv.from'), getText: (row) => formatBrazilianDate(row.range.from) },
    { header: t('reports.csv.to'), getText: (row) => formatBrazilianDate(row.range.to) },
    ...(grouping ? [{ header: groupHeader, getText: (row: ReportRow) => getName(grouping, row.groupKey) }] : []),
    { header: t('common.method'), getText: (row) => getName('method', row.method) },
    { header: t('reports.sales'), getText: (row) => String(row.saleCount) },
    { header: t('common.gross'), getCents: (row) => row.grossCents },
    { header: t('common.fees'), getCents: (row) => row.feeCents },
    { header: t('common.net'), getCents: (row) => row.netCents },
    { header: t('reports.csv.refunds'), getCents: (row) => row.reversals.grossCents },
    { header: t('reports.reversals.returnedFees'), getCents: (row) => row.reversals.returnedFeeCents },
  ];
}
