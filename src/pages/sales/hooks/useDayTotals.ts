import type { Sale } from '@vintem/domain';

import { useCompany } from '@/hooks/useCompany';
import type { LiveListResult } from '@/hooks/useLiveList';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { sumApprovedSales, sumApprovedSummaries, type ApprovedTotals } from '@/lib/approvedTotals';
import type { SaleFilters } from '@/services/sales';
import { getSalesSummariesQuery } from '@/services/summaries';

/**
 * Returns the totals of a listed day. Only the oldest day can have unread rows, so only its summaries are read.
 * Summaries cannot follow a status filter or a search, and that day's totals are then null.
 */
export function useDayTotals(
  { data: sales = [], hasMore }: LiveListResult<Sale>,
  filters: Required<SaleFilters>,
): (date: string) => ApprovedTotals | null {
  const { scope } = useCompany();
  const partialDate = hasMore ? sales.at(-1)?.saoPauloDate : undefined;
  const hasSummaries = filters.status === null && filters.searchTerms.length === 0;
  const { data: summaries } = useLiveQuery(
    partialDate && hasSummaries ? getSalesSummariesQuery(scope, { from: partialDate, to: partialDate }) : null,
  );

  return (date) => {
    if (date !== partialDate) return sumApprovedSales(sales.filter((sale) => sale.saoPauloDate === date));
    return summaries ? sumApprovedSummaries(summaries, filters) : null;
  };
}
