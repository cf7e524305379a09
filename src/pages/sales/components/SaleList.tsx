import type { Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSalesState } from '@/components/NoSalesState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SaleRow } from '@/components/SaleRow';
import { EmptyState, GroupedList, ListSkeleton, useFormatAmount } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { LiveListResult } from '@/hooks/useLiveList';

import { useDayTotals } from '../hooks/useDayTotals';
import type { SaleFiltersState } from '../hooks/useSaleFilters';

function renderSale(sale: Sale): ReactElement {
  return <SaleRow sale={sale} />;
}

interface SaleListProps {
  query: LiveListResult<Sale>;
  filtersState: SaleFiltersState;
}

export function SaleList({ query, filtersState }: SaleListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const formatAmount = useFormatAmount();
  const { scope } = useCompany();
  const { filters, isSearchInvalid } = filtersState;
  const getDayTotals = useDayTotals(query, filters);

  function formatDayTotals(date: string): string | null {
    // A reversed sale was once approved, but a list of those must not be headed "approved".
    if (filters.status !== null && filters.status !== 'approved') return null;
    const totals = getDayTotals(date);
    if (totals === null || totals.saleCount === 0) return null;
    return t('sales.list.dayTotal', { count: totals.saleCount, amount: formatAmount(totals.grossCents) });
  }

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={8} hasHeader />}>
      {(sales) => (
        <GroupedList
          // Another selection starts at the top, instead of keeping the position of a row that both share.
          key={JSON.stringify([scope, filters])}
          items={isSearchInvalid ? [] : sales}
          getKey={(sale) => sale.id}
          renderItem={renderSale}
          getGroupKey={(sale) => sale.saoPauloDate}
          getGroupTitle={formatDayHeader}
          renderGroupSummary={formatDayTotals}
          empty={<SaleListEmptyState filtersState={filtersState} />}
          onEndReached={isSearchInvalid ? undefined : query.loadMore}
          isLoadingMore={query.isLoadingMore}
          onRefresh={query.refetch}
        />
      )}
    </QueryBoundary>
  );
}

function SaleListEmptyState({ filtersState }: Pick<SaleListProps, 'filtersState'>): ReactElement {
  const { t } = useTranslation();
  const { hasFilters, isSearchInvalid, clearFilters } = filtersState;

  if (!hasFilters) return <NoSalesState />;
  return (
    <EmptyState
      icon="search-outline"
      title={t(isSearchInvalid ? 'sales.search.invalidTitle' : 'sales.list.noMatchTitle')}
      message={t(isSearchInvalid ? 'sales.search.invalidMessage' : 'sales.list.noMatchMessage')}
      action={{ label: t('common.actions.clearFilters'), onPress: clearFilters }}
    />
  );
}
