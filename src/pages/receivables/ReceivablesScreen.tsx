import { useRoute } from '@react-navigation/native';
import {
  addCalendarMonths,
  getMonth,
  getMonthRange,
  MAX_INSTALLMENTS,
  receivableStatuses,
  type ReceivableCell,
  type ReceivableStatus,
} from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ReceivablesExportButton } from '@/components/ReceivablesExportButton';
import { Chip, ChipBar, IconButton, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { UnitFilterChip } from '@/components/UnitFilterChip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import type { AppRoute } from '@/navigation/types';

import { ReceivablesCalendar } from './components/ReceivablesCalendar';
import { ReceivablesList } from './components/ReceivablesList';
import { ReceivablesTotal } from './components/ReceivablesTotal';
import { useReceivableCells } from './hooks/useReceivableCells';
import { findNextDueDate } from './receivableTotals';

export function ReceivablesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const initialDate = useRoute<AppRoute<'Receivables'>>().params?.date;
  const [isList, setIsList] = useState(false);
  const [status, setStatus] = useState<ReceivableStatus>('scheduled');
  const [monthChoice, setMonthChoice] = useState<{ month: string; initialDate: string | undefined }>();
  const today = useToday();
  const currentMonth = getMonth(today);
  // The previous month covers a settlement that is running late; the extra month, a move to a banking day.
  const openMonths = {
    from: addCalendarMonths(currentMonth, -1),
    to: addCalendarMonths(currentMonth, MAX_INSTALLMENTS + 1),
  };
  const cellsQuery = useReceivableCells(openMonths);
  // A link to another date replaces the chosen month.
  const chosenMonth = monthChoice?.initialDate === initialDate ? monthChoice?.month : undefined;
  const month = chosenMonth ?? getMonth(initialDate ?? findNextDueDate(cellsQuery.data ?? []) ?? today);

  function renderContent(cells: ReceivableCell[]): ReactElement {
    const header = <ReceivablesTotal cells={cells} />;
    if (isList) return <ReceivablesList header={header} status={status} onStatusChange={setStatus} />;
    return (
      <ReceivablesCalendar
        key={initialDate}
        header={header}
        initialDate={initialDate}
        month={month}
        onMonthChange={(nextMonth) => setMonthChoice({ month: nextMonth, initialDate })}
        openMonths={openMonths}
        openCells={cells}
      />
    );
  }

  return (
    <Screen
      title={t('receivables.title')}
      isScrollable={false}
      headerActions={
        <>
          <ReceivablesExportButton
            statuses={isList ? [status] : receivableStatuses}
            dueDates={isList ? null : getMonthRange(month)}
          />
          <IconButton
            icon={isList ? 'calendar-outline' : 'list-outline'}
            label={isList ? t('receivables.showCalendar') : t('receivables.showList')}
            onPress={() => setIsList(!isList)}
          />
        </>
      }
      toolbar={
        <ChipBar>
          <UnitFilterChip />
          <Chip
            icon="trending-up-outline"
            label={t('receivables.forecast')}
            onPress={() => navigation.navigate('CashForecast')}
          />
        </ChipBar>
      }
    >
      <OfflineBanner updatedAt={cellsQuery.updatedAt} />
      <QueryBoundary query={cellsQuery} skeleton={<ReceivablesSkeleton />}>
        {renderContent}
      </QueryBoundary>
    </Screen>
  );
}

function ReceivablesSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="-mb-2 mt-1 h-3.5 w-48 rounded-full" />
      <Skeleton className="h-9 w-56 rounded-input" />
      <Skeleton className="h-80 rounded-card" />
      <Skeleton className="h-5 w-44 rounded-full" />
      <Skeleton className="h-[68px] rounded-card" />
    </SkeletonGroup>
  );
}
