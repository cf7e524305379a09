import { getMonth, receivableStatuses, type DateRange, type Receivable, type ReceivableStatus } from '@vintem/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import {
  EmptyState,
  GroupedList,
  ListSkeleton,
  SegmentedControl,
  useFormatAmount,
  type IconName,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveList } from '@/hooks/useLiveList';
import { getReceivablesByStatusQuery } from '@/services/receivables';

import { useReceivableCells } from '../hooks/useReceivableCells';
import { sumReceivableCells } from '../receivableTotals';
import { renderReceivableRow } from './ReceivableRow';

const EMPTY_ICONS: Record<ReceivableStatus, IconName> = {
  scheduled: 'calendar-outline',
  settled: 'wallet-outline',
  withheld: 'shield-checkmark-outline',
};

export function ReceivablesList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const formatAmount = useFormatAmount();
  const { scope } = useCompany();
  const [status, setStatus] = useState<ReceivableStatus>('scheduled');
  const receivablesQuery = useLiveList(getReceivablesByStatusQuery(scope, status));
  const receivables = receivablesQuery.data ?? [];
  // A day's total comes from the summaries, because the loaded pages may hold only part of its rows.
  const cells = useReceivableCells(getDueMonths(receivables)).data;

  function getDayTotal(date: string): string | undefined {
    const dayCells = cells?.filter((cell) => cell.dueDate === date && cell.status === status);
    return dayCells && formatAmount(sumReceivableCells(dayCells).netCents);
  }

  return (
    <GroupedList
      items={receivables}
      getKey={(receivable) => receivable.id}
      renderItem={renderReceivableRow}
      getGroupKey={(receivable) => receivable.dueDate}
      getGroupTitle={formatDayHeader}
      renderGroupSummary={getDayTotal}
      header={
        <>
          {header}
          <SegmentedControl
            options={receivableStatuses.map((value) => ({ value, label: t(`receivables.filters.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      empty={
        <QueryBoundary query={receivablesQuery} skeleton={<ListSkeleton hasHeader />}>
          {() => <ReceivablesEmptyState status={status} onClearFilter={() => setStatus('scheduled')} />}
        </QueryBoundary>
      }
      onEndReached={receivablesQuery.loadMore}
      isLoadingMore={receivablesQuery.isLoadingMore}
      onRefresh={receivablesQuery.refetch}
    />
  );
}

function getDueMonths(receivables: Receivable[]): DateRange | null {
  const months = receivables.map((receivable) => getMonth(receivable.dueDate)).sort();
  const [from, to] = [months.at(0), months.at(-1)];
  return from && to ? { from, to } : null;
}

interface ReceivablesEmptyStateProps {
  status: ReceivableStatus;
  onClearFilter: () => void;
}

function ReceivablesEmptyState({ status, onClearFilter }: ReceivablesEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon={EMPTY_ICONS[status]}
      title={t(`receivables.empty.${status}.title`)}
      message={t(`receivables.empty.${status}.message`)}
      action={
        status === 'scheduled'
          ? { label: t('receivables.empty.newCharge'), onPress: () => navigation.navigate('NewCharge') }
          : { label: t('common.actions.clearFilters'), onPress: onClearFilter }
      }
    />
  );
}
