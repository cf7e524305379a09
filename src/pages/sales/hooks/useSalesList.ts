import type { Sale } from '@vintem/domain';

import { useCompany } from '@/hooks/useCompany';
import { useLiveList, type LiveListResult } from '@/hooks/useLiveList';
import { combineQueries } from '@/lib/queryResult';
import { getSalesQuery, type SaleFilters } from '@/services/sales';

import { mergeSalesPages } from '../salesPages';

/**
 * `parseSaleSearch` gives up to two terms, and each has its own query: a member's 30 units times two terms would
 * exceed Firestore's limit of 30 disjunctions.
 */
export function useSalesList(filters: Required<SaleFilters>): LiveListResult<Sale> {
  const { scope } = useCompany();
  const hasSecondTerm = filters.searchTerms.length > 1;
  const firstList = useLiveList(getSalesQuery(scope, { ...filters, searchTerms: filters.searchTerms.slice(0, 1) }));
  const secondList = useLiveList(
    hasSecondTerm ? getSalesQuery(scope, { ...filters, searchTerms: filters.searchTerms.slice(1) }) : null,
  );
  if (!hasSecondTerm) return firstList;

  const lists = [firstList, secondList];
  const query = combineQueries({ firstList, secondList });
  return {
    ...query,
    data: query.data && mergeSalesPages(lists.map(({ data = [], hasMore }) => ({ sales: data, hasMore }))),
    hasMore: lists.some((list) => list.hasMore),
    isLoadingMore: lists.some((list) => list.isLoadingMore),
    loadMore: () => lists.forEach((list) => list.loadMore()),
  };
}
