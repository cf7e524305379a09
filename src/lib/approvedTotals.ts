// A sale counts on the day of its approval even if it is reversed later, so a closed day never changes.
import { listSalesCells, sumBy, type PaymentMethod, type Sale, type SalesSummary } from '@vintem/domain';

export interface ApprovedTotals {
  saleCount: number;
  grossCents: number;
}

export function sumApprovedSummaries(
  summaries: SalesSummary[],
  { deviceId, method = null }: { deviceId: string | null; method?: PaymentMethod | null },
): ApprovedTotals {
  const cells = listSalesCells(summaries).filter(
    (cell) => (deviceId === null || cell.deviceId === deviceId) && (method === null || cell.method === method),
  );
  return {
    saleCount: sumBy(cells, (cell) => cell.approvedCount),
    grossCents: sumBy(cells, (cell) => cell.approvedCents),
  };
}

export function sumApprovedSales(sales: Pick<Sale, 'approvedAt' | 'grossCents'>[]): ApprovedTotals {
  const approvedSales = sales.filter((sale) => sale.approvedAt !== null);
  return { saleCount: approvedSales.length, grossCents: sumBy(approvedSales, (sale) => sale.grossCents) };
}
