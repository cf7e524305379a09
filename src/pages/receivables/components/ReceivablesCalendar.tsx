import { getMonth, getMonthRange, type DateRange, type ReceivableCell } from '@vintem/domain';
import { useState, type ReactElement, type ReactNode } from 'react';

import { QueryBoundary } from '@/components/QueryBoundary';
import { GroupedList, ListSkeleton, MonthCalendar } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveList } from '@/hooks/useLiveList';
import { useToday } from '@/hooks/useNow';
import { combineQueries } from '@/lib/queryResult';
import { getDayReceivablesQuery } from '@/services/receivables';
import { usePreferencesStore } from '@/store/preferences';

import { useReceivableCells } from '../hooks/useReceivableCells';
import { getDefaultDate, sumDayPayments } from '../receivableTotals';
import { DaySummary, EmptyDayNote } from './DaySummary';
import { renderReceivableRow } from './ReceivableRow';
import { ReceivablesEmptyState } from './ReceivablesEmptyState';

const HIDDEN_CAPTION = '•••';

interface ReceivablesCalendarProps {
  header: ReactNode;
  initialDate: string | undefined;
  month: string;
  onMonthChange: (month: string) => void;
  /** The months that can hold scheduled receivables, and their cells. */
  openMonths: DateRange;
  openCells: ReceivableCell[];
}

export function ReceivablesCalendar({
  header,
  initialDate,
  month,
  onMonthChange,
  openMonths,
  openCells,
}: ReceivablesCalendarProps): ReactElement {
  const { formatCompactAmount } = useDateFormat();
  const today = useToday();
  const { scope } = useCompany();
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);

  const [chosenDate, setChosenDate] = useState(initialDate);

  const isOpenMonth = month >= openMonths.from && month <= openMonths.to;
  const cellsQuery = useReceivableCells(isOpenMonth ? openMonths : { from: month, to: month });
  const cells = cellsQuery.data ?? [];
  const hasNoReceivables = isOpenMonth && openCells.length === 0;
  const date = chosenDate && getMonth(chosenDate) === month ? chosenDate : getDefaultDate(cells, month, today);
  const receivablesQuery = useLiveList(getDayReceivablesQuery(scope, date));
  const dayQuery = combineQueries({ cells: cellsQuery, receivables: receivablesQuery });

  function getDayCaption(day: string): string | undefined {
    const { count, netCents } = sumDayPayments(cells, day);
    if (count === 0) return undefined;
    return areAmountsHidden ? HIDDEN_CAPTION : formatCompactAmount(netCents);
  }

  return (
    <GroupedList
      items={dayQuery.data?.receivables ?? []}
      getKey={(receivable) => receivable.id}
      renderItem={renderReceivableRow}
      header={
        <>
          {header}
          <MonthCalendar
            month={month}
            onMonthChange={onMonthChange}
            selection={date}
            onSelectDate={setChosenDate}
            maxDate={getMonthRange(openMonths.to).to}
            getDayCaption={getDayCaption}
          />
          {!hasNoReceivables && <DaySummary date={date} cells={cells} />}
        </>
      }
      empty={
        <QueryBoundary query={dayQuery} skeleton={<ListSkeleton rowCount={3} />}>
          {() => (hasNoReceivables ? <ReceivablesEmptyState /> : <EmptyDayNote date={date} />)}
        </QueryBoundary>
      }
      onEndReached={receivablesQuery.loadMore}
      isLoadingMore={receivablesQuery.isLoadingMore}
      onRefresh={dayQuery.refetch}
    />
  );
}
