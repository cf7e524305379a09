import type { Sale } from '@vintem/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSalesState } from '@/components/NoSalesState';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SaleRow } from '@/components/SaleRow';
import { EmptyState, ListSkeleton, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { useOperatorDevice } from '@/hooks/useOperatorDevice';
import type { LiveResult } from '@/lib/queryResult';

// Home renders once for each of the listeners that a sale changes.
const MemoizedSaleRow = memo(SaleRow);

export function LatestSales({ query }: { query: LiveResult<Sale[]> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  // Empty params reset the tab's filters.
  const openSales = (): void => navigation.popTo('Tabs', { screen: 'Sales', params: {} });

  return (
    <>
      <SectionHeader
        title={t('home.latestSales.title')}
        action={query.data?.length === 0 ? undefined : { label: t('common.actions.seeAll'), onPress: openSales }}
      />
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />} empty={<LatestSalesEmptyState />}>
        {(sales) => (
          <RowGroup>
            {sales.map((sale) => (
              <MemoizedSaleRow key={sale.id} sale={sale} hasDate={sale.saoPauloDate !== today} />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
    </>
  );
}

function LatestSalesEmptyState(): ReactElement {
  const { t } = useTranslation();
  const { deviceId, selectDevice } = useOperatorDevice();

  if (deviceId === null) return <NoSalesState />;
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('home.latestSales.noneOnDevice')}
      action={{ label: t('common.actions.clearFilters'), onPress: () => selectDevice(null) }}
    />
  );
}
