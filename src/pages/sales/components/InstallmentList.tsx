import { countCalendarDays, getHolidayBetween, type Receivable, type SettlementPlan } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

interface InstallmentListProps {
  receivables: Receivable[];
  settlementPlan: SettlementPlan;
}

export function InstallmentList({ receivables, settlementPlan }: InstallmentListProps): ReactElement {
  const { t } = useTranslation();
  const isWithheld = receivables.some(({ status }) => status === 'withheld');

  return (
    <>
      <SectionHeader
        title={t(isWithheld ? 'sales.installments.titleWithheld' : 'sales.installments.title')}
        trailing={<Badge tone="info" label={t(`receivables.plans.${settlementPlan}`)} />}
      />
      <RowGroup>
        {receivables.map((receivable) => (
          <InstallmentRow key={receivable.id} receivable={receivable} />
        ))}
      </RowGroup>
    </>
  );
}

function InstallmentRow({ receivable }: { receivable: Receivable }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatShortDate, formatWeekday } = useDateFormat();
  const { installmentNo, dueDate, netCents, status } = receivable;
  const holiday = getHolidayBetween(receivable.nominalDueDate, dueDate);
  const isNearToday = Math.abs(countCalendarDays(useToday(), dueDate)) <= 1;

  return (
    <View accessible className="min-h-11 flex-row items-center gap-3 px-4 py-2">
      <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-soft">
        <Text
          variant="small"
          weight="semibold"
          tone="primary"
          aria-label={t('sales.installments.number', { number: installmentNo })}
        >
          {installmentNo}
        </Text>
      </View>
      <View className="flex-1">
        <Text>
          {formatShortDate(dueDate)}{' '}
          <Text variant="caption" tone="secondary">
            {isNearToday ? formatRelativeDay(dueDate) : formatWeekday(dueDate)}
          </Text>
        </Text>
        {holiday && (
          <Text variant="caption" tone="secondary">
            {t('receivables.movedByHoliday', { holiday: t(`receivables.holidays.${holiday}`) })}
          </Text>
        )}
      </View>
      <View className="max-w-[45%] items-end gap-px">
        <Amount
          cents={netCents}
          tone={status === 'withheld' ? 'secondary' : 'default'}
          isStruckThrough={status === 'withheld'}
        />
        {status !== 'scheduled' && (
          <Badge tone={status === 'settled' ? 'positive' : 'negative'} label={t(`receivables.statuses.${status}`)} />
        )}
      </View>
    </View>
  );
}
