import { getBankHoliday, getBusinessDayOnOrAfter, isBusinessDay, type ReceivableCell } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, SectionHeader, StatRow, useFormatAmount } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';

import { sumDayPayments, sumReceivableCells } from '../receivableTotals';

interface DaySummaryProps {
  date: string;
  cells: ReceivableCell[];
}

export function DaySummary({ date, cells }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const formatAmount = useFormatAmount();
  const { count, grossCents, feeCents, netCents } = sumDayPayments(cells, date);
  const withheld = sumReceivableCells(cells.filter((cell) => cell.dueDate === date && cell.status === 'withheld'));

  return (
    <>
      <SectionHeader title={formatDayHeader(date)} />
      {count > 0 && (
        <Card>
          <StatRow
            stats={[
              { label: t('common.gross'), cents: grossCents },
              { label: t('common.fees'), cents: feeCents },
              { label: t('common.net'), cents: netCents, tone: 'positive' },
            ]}
          />
        </Card>
      )}
      {withheld.count > 0 && (
        <Banner tone="warning" message={t('receivables.day.withheld', { amount: formatAmount(withheld.netCents) })} />
      )}
    </>
  );
}

/** Says why a day has no receivables. */
export function EmptyDayNote({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const holiday = getBankHoliday(date);
  const nextDate = formatLongDate(getBusinessDayOnOrAfter(date));

  if (isBusinessDay(date)) return <Banner icon="calendar-clear-outline" message={t('receivables.day.empty')} />;
  return (
    <Banner
      tone="info"
      icon="calendar-outline"
      message={
        holiday
          ? t('receivables.day.holiday', { holiday: t(`receivables.holidays.${holiday}`), date: nextDate })
          : t('receivables.day.weekend', { date: nextDate })
      }
    />
  );
}
