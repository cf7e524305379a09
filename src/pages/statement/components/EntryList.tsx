import type { StatementEntry } from '@vintem/domain';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { usePlatform } from '@/platform/PlatformContext';

import { isFiltered } from '../entryTotals';
import type { EntrySelection } from '../hooks/useEntrySelection';
import type { Reconciliation } from '../hooks/useReconciliation';
import type { Statement } from '../hooks/useStatement';
import { computeRunningBalances } from '../runningBalance';
import { DayAmount, DayCheckbox, DaySubtotal } from './DaySummary';
import { EntryRow, type EntryItem } from './EntryRow';
import { PeriodTotals } from './PeriodTotals';

interface EntryListProps {
  entries: StatementEntry[];
  statement: Statement;
  entrySelection: EntrySelection;
  reconciliation: Reconciliation;
  isReadOnly: boolean;
  empty: ReactNode;
}

export function EntryList(props: EntryListProps): ReactElement {
  const { entries, statement, entrySelection, reconciliation, isReadOnly, empty } = props;
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const { haptics } = usePlatform();
  const { filters, entriesQuery, cellsQuery, balanceQuery } = statement;
  const { selection, toggleSelected } = entrySelection;
  const { reconcile, applyPendingChanges } = reconciliation;

  const balances =
    balanceQuery.data && !isFiltered(filters) ? computeRunningBalances(entries, balanceQuery.data) : null;
  const selectedIds = selection && new Set(selection.entries.map((entry) => entry.id));
  const items = entries.map((entry) => ({
    entry: applyPendingChanges(entry),
    balanceCents: balances?.centsByEntryId.get(entry.id),
    isSelected: selectedIds?.has(entry.id),
  }));

  const renderItem = useCallback(
    (item: EntryItem) => {
      function toggleEntry(entry: StatementEntry): void {
        haptics.playFeedback('selection');
        if (item.isSelected === undefined) reconcile({ entries: [entry], reconciled: !entry.reconciled });
        else toggleSelected(entry);
      }
      return <EntryRow {...item} listType={filters.type} isReadOnly={isReadOnly} onToggle={toggleEntry} />;
    },
    [filters.type, haptics, isReadOnly, reconcile, toggleSelected],
  );

  function renderDaySummary(date: string): ReactElement {
    if (selection) return <DayCheckbox date={date} entrySelection={entrySelection} />;
    if (isFiltered(filters)) return <DaySubtotal date={date} filters={filters} />;
    return <DayAmount label={t('statement.day.balance')} cents={balances?.closingCentsByDate.get(date)} />;
  }

  return (
    <GroupedList<EntryItem>
      items={items}
      getKey={({ entry }) => entry.id}
      renderItem={renderItem}
      getGroupKey={({ entry }) => entry.saoPauloDate}
      getGroupTitle={formatDayHeader}
      renderGroupSummary={renderDaySummary}
      header={entries.length > 0 && <PeriodTotals statement={statement} />}
      empty={empty}
      onEndReached={entriesQuery.loadMore}
      isLoadingMore={entriesQuery.isLoadingMore}
      onRefresh={() => [entriesQuery, cellsQuery, balanceQuery].forEach((query) => query.refetch())}
    />
  );
}
