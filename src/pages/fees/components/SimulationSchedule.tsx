import type { ScheduledInstallment } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { joinTextParts } from '@/lib/saleText';

export function SimulationSchedule({ installments }: { installments: ScheduledInstallment[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const total = installments.length;

  return (
    <>
      <SectionHeader title={t('fees.schedule.title')} trailing={t('fees.schedule.ifSoldToday')} />
      <RowGroup>
        {installments.map(({ installmentNo, dueDate, nominalDueDate, netCents }) => (
          <ListRow
            key={installmentNo}
            title={formatDayHeader(dueDate)}
            subtitle={joinTextParts([
              total === 1
                ? t('fees.schedule.single')
                : t('fees.schedule.installment', { number: installmentNo, total }),
              dueDate !== nominalDueDate && t('fees.schedule.moved'),
            ])}
            trailing={<Amount cents={netCents} tone="positive" isAlwaysVisible />}
          />
        ))}
      </RowGroup>
    </>
  );
}
