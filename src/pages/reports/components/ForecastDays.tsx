import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import type { ForecastBill, ForecastDay } from '../cashForecast';

/** The days on which money moves. Renders nothing when there is none. */
export function ForecastDays({ days }: { days: ForecastDay[] }): ReactElement | null {
  const { t } = useTranslation();
  const activeDays = days.filter((day) => day.receivableCents > 0 || day.bills.length > 0);
  if (activeDays.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('reports.forecast.dayByDay')} trailing={t('reports.forecast.endOfDayBalance')} />
      <RowGroup>
        {activeDays.map((day) => (
          <DayRow key={day.date} day={day} />
        ))}
      </RowGroup>
    </>
  );
}

function DayRow({ day }: { day: ForecastDay }): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const today = useToday();

  function getBillLabel({ payee, dueDate }: ForecastBill): string {
    if (dueDate === null) return t('reports.forecast.undatedBill', { payee });
    return dueDate < today ? t('reports.forecast.overdueBill', { payee }) : payee;
  }

  return (
    <View accessible className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Text weight="semibold" className="flex-1">
          {formatDayHeader(day.date)}
        </Text>
        <View className="max-w-[55%]">
          <Amount cents={day.balanceCents} tone={day.balanceCents < 0 ? 'negative' : 'default'} />
        </View>
      </View>
      {day.receivableCents > 0 && <Movement label={t('reports.forecast.settlements')} cents={day.receivableCents} />}
      {day.bills.map((bill) => (
        <Movement key={bill.id} label={getBillLabel(bill)} cents={-(bill.amountCents ?? 0)} />
      ))}
    </View>
  );
}

function Movement({ label, cents }: { label: string; cents: number }): ReactElement {
  return (
    <View className="flex-row items-start gap-3">
      <Text variant="caption" tone="secondary" className="flex-1">
        {label}
      </Text>
      <View className="max-w-[55%]">
        <Amount cents={cents} size="caption" tone={cents > 0 ? 'positive' : 'secondary'} hasPlusSign />
      </View>
    </View>
  );
}
