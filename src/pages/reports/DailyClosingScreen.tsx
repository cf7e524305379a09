import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceFilterChip } from '@/components/DeviceFilterChip';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ChipBar, ListSkeleton, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { UnitFilterChip } from '@/components/UnitFilterChip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useToday } from '@/hooks/useNow';
import { useOperatorDevice } from '@/hooks/useOperatorDevice';

import { ClosingExceptions, ClosingMethods, ClosingSummary } from './components/ClosingContent';
import { DayPicker } from './components/DayPicker';
import { NoResultsState } from './components/NoResultsState';
import { ShareClosingButton } from './components/ShareClosingButton';
import type { DailyClosing } from './dailyClosing';
import { useDailyClosing } from './hooks/useDailyClosing';

export function DailyClosingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { units, devices } = useCompany();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [deviceId, setDeviceId] = useState(useOperatorDevice().deviceId);
  const closingQuery = useDailyClosing(date, deviceId);
  const { data: closing, isLive } = closingQuery;

  function openSales(): void {
    const params = { deviceId, range: { from: date, to: date } };
    navigation.popTo('Tabs', { screen: 'Sales', params });
  }

  function renderClosing(dayClosing: DailyClosing): ReactElement {
    if (dayClosing.methods.length === 0) {
      return (
        <NoResultsState
          icon="calculator-outline"
          title={t('reports.closing.emptyTitle')}
          message={t('reports.closing.emptyMessage')}
          onClearFilters={deviceId === null ? undefined : () => setDeviceId(null)}
        />
      );
    }
    return (
      <>
        <ClosingSummary closing={dayClosing} isToday={date === today} />
        <ClosingMethods closing={dayClosing} onOpenSales={openSales} />
        <ClosingExceptions closing={dayClosing} />
      </>
    );
  }

  return (
    <Screen
      title={t('reports.closing.title')}
      onRefresh={closingQuery.refetch}
      toolbar={
        <>
          <DayPicker date={date} onChange={setDate} />
          {(units.length > 1 || devices.length > 0) && (
            <ChipBar>
              <UnitFilterChip />
              <DeviceFilterChip value={deviceId} onChange={setDeviceId} />
            </ChipBar>
          )}
        </>
      }
      footer={
        closing && closing.methods.length > 0 ? (
          <ShareClosingButton closing={closing} date={date} deviceId={deviceId} isLive={isLive} />
        ) : undefined
      }
    >
      <OfflineBanner updatedAt={closingQuery.updatedAt} />
      <QueryBoundary query={closingQuery} skeleton={<ClosingSkeleton />}>
        {renderClosing}
      </QueryBoundary>
    </Screen>
  );
}

function ClosingSkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup>
        <Skeleton className="h-[175px] rounded-summary" />
      </SkeletonGroup>
      <ListSkeleton rowCount={3} hasHeader />
    </>
  );
}
