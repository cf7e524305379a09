import { getMonth, receivableStatuses, type DateRange, type Receivable, type ReceivableStatus } from '@vintem/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, GroupedList, ListSkeleton, SegmentedControl, useFormatAmount } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveList } from '@/hooks/useLiveList';
import { getReceivablesByStatusQuery } from '@/services/receivables';

import { useReceivableCells } from '../hooks/useReceivableCells';
import { sumReceivableCells } from '../receivableTotals';
import { renderReceivableRow } from './ReceivableRow';
import { ReceivablesEmptyState } from './ReceivablesEmptyState';

interface ReceivablesListProps {
  header: ReactNode;
  status: ReceivableStatus;
  onStatusChange: (status: ReceivableStatus) => void;
}

export function ReceivablesList({ header, status, onStatusChange }: ReceivablesListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const formatAmount = useFormatAmount();
  const { scope } = useCompany();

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
            onChange={onStatusChange}
          />
        </>
      }
      empty={
        <QueryBoundary query={receivablesQuery} skeleton={<ListSkeleton hasHeader />}>
          {() =>
            status === 'scheduled' ? (
              <ReceivablesEmptyState />
            ) : (
              <EmptyState
                icon={status === 'settled' ? 'wallet-outline' : 'shield-checkmark-outline'}
                title={t(`receivables.empty.${status}.title`)}
                message={t(`receivables.empty.${status}.message`)}
                action={{ label: t('common.actions.clearFilters'), onPress: () => onStatusChange('scheduled') }}
              />
            )
          }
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
