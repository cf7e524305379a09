import { payoutStatuses, type PayoutKind, type PayoutStatus } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveList } from '@/hooks/useLiveList';
import { useToday } from '@/hooks/useNow';
import { getPayoutsQuery, type PayoutOfKind } from '@/services/payouts';

import { OfflineBanner } from '../OfflineBanner';
import { QueryBoundary } from '../QueryBoundary';
import {
  ChipBar,
  EmptyState,
  FilterChip,
  GroupedList,
  ListSkeleton,
  PeriodChip,
  resolvePeriod,
  type Period,
} from '../ui';
import { UnitFilterChip } from '../UnitFilterChip';

interface PayoutHistoryProps<Kind extends PayoutKind> {
  kind: Kind;
  /** Must keep its identity between renders. */
  renderRow: (payout: PayoutOfKind<Kind>) => ReactElement;
  /** Shown when there is no payout and no filter. */
  empty: ReactElement;
}

/** Filters and a paged list, for a Screen with `isScrollable={false}`. */
export function PayoutHistory<Kind extends PayoutKind>({
  kind,
  renderRow,
  empty,
}: PayoutHistoryProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const { scope, units, selectedUnit, selectUnit } = useCompany();
  const { formatDayHeader } = useDateFormat();
  const today = useToday();
  const [period, setPeriod] = useState<Period | null>(null);
  const [status, setStatus] = useState<PayoutStatus | null>(null);
  const range = period && resolvePeriod(period, today);
  const payoutsQuery = useLiveList(getPayoutsQuery(scope, kind, { range, status }));
  const hasFilters = period !== null || status !== null || (units.length > 1 && selectedUnit !== null);

  function clearFilters(): void {
    setPeriod(null);
    setStatus(null);
    selectUnit(null);
  }

  const noMatch = (
    <EmptyState
      icon="search-outline"
      title={t('withdrawals.payout.noMatchTitle')}
      message={t('withdrawals.payout.noMatchMessage')}
      action={{ label: t('common.actions.clearFilters'), onPress: clearFilters }}
    />
  );

  return (
    <>
      <ChipBar>
        <PeriodChip value={period} onChange={setPeriod} onClear={() => setPeriod(null)} />
        <FilterChip
          label={t('common.status')}
          allLabel={t('sales.list.allStatuses')}
          options={payoutStatuses.map((value) => ({ value, label: t(`withdrawals.payout.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        <UnitFilterChip />
      </ChipBar>
      <OfflineBanner updatedAt={payoutsQuery.updatedAt} />
      <QueryBoundary query={payoutsQuery} skeleton={<ListSkeleton hasHeader />} empty={hasFilters ? noMatch : empty}>
        {(payouts) => (
          <GroupedList
            items={payouts}
            getKey={(payout) => payout.id}
            renderItem={renderRow}
            getGroupKey={(payout) => payout.saoPauloDate}
            getGroupTitle={formatDayHeader}
            onEndReached={payoutsQuery.loadMore}
            isLoadingMore={payoutsQuery.isLoadingMore}
            onRefresh={payoutsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </>
  );
}
