import type { ReactElement } from 'react';

import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useOperatorDevice } from '@/hooks/useOperatorDevice';
import { useUnreadAlerts } from '@/hooks/useUnreadAlerts';
import { combineQueries } from '@/lib/queryResult';
import { getSalesQuery } from '@/services/sales';

import { AlertBanner } from './components/AlertBanner';
import { BalanceSection } from './components/BalanceSection';
import { CompanyPicker } from './components/CompanyPicker';
import { DaySalesCard } from './components/DaySalesCard';
import { FirstSteps } from './components/FirstSteps';
import { HeaderActions } from './components/HeaderActions';
import { LatestSales } from './components/LatestSales';
import { OperatorChips } from './components/OperatorChips';
import { Shortcuts } from './components/Shortcuts';
import { useDaySales } from './hooks/useDaySales';
import { useHasFirstSteps } from './hooks/useHasFirstSteps';

const LATEST_SALE_COUNT = 6;

export function HomeScreen(): ReactElement {
  const { company, scope, can } = useCompany();
  const { deviceId } = useOperatorDevice();
  const isOffline = useIsOffline();
  const [newestAlert] = useUnreadAlerts().alerts;
  const hasFirstSteps = useHasFirstSteps();
  const daySalesQuery = useDaySales();
  const latestSalesQuery = useLiveQuery(getSalesQuery(scope, { deviceId }, LATEST_SALE_COUNT));
  const { updatedAt, refetch } = combineQueries({ daySalesQuery, latestSalesQuery });

  const latestSales = latestSalesQuery.data ?? [];
  const isApproved = company.status !== 'pending' && company.status !== 'rejected';
  const isLive = daySalesQuery.isLive && !isOffline && company.status === 'active';

  return (
    <Screen header="large" title={<CompanyPicker />} headerActions={<HeaderActions />} onRefresh={refetch}>
      <OfflineBanner updatedAt={updatedAt} />
      <CompanyStatusBanner />
      {newestAlert && <AlertBanner alert={newestAlert} />}
      <QueryBoundary query={daySalesQuery} skeleton={<DaySalesSkeleton />}>
        {(daySales) => (
          <DaySalesCard daySales={daySales} deviceId={deviceId} latestSales={latestSales} isLive={isLive} />
        )}
      </QueryBoundary>
      {!can('viewFinances') && <OperatorChips />}
      {can('viewFinances') && isApproved && (
        <>
          <BalanceSection />
          <Shortcuts />
        </>
      )}
      {(latestSales.length > 0 || !hasFirstSteps) && <LatestSales query={latestSalesQuery} />}
      {hasFirstSteps && <FirstSteps />}
    </Screen>
  );
}

function DaySalesSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[175px] rounded-summary" />
    </SkeletonGroup>
  );
}
