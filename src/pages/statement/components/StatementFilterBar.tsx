import { entryTypes, type EntryType, type PaymentMethod } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceFilterChip } from '@/components/DeviceFilterChip';
import { MethodFilterChip } from '@/components/MethodFilterChip';
import { ChipBar, FilterChip, PeriodChip, type Period } from '@/components/ui';
import { UnitFilterChip } from '@/components/UnitFilterChip';

const RECONCILIATION_STATES = ['unreconciled', 'reconciled'] as const;

export interface FilterValues {
  period: Period;
  type: EntryType | null;
  method: PaymentMethod | null;
  deviceId: string | null;
  reconciled: boolean | null;
}

interface StatementFilterBarProps {
  values: FilterValues;
  onChange: (changes: Partial<FilterValues>) => void;
}

export function StatementFilterBar({ values, onChange }: StatementFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const reconciliationState = values.reconciled ? 'reconciled' : 'unreconciled';

  return (
    <ChipBar>
      <PeriodChip value={values.period} onChange={(period) => onChange({ period })} />
      <FilterChip
        label={t('statement.filters.type')}
        allLabel={t('statement.filters.allTypes')}
        options={entryTypes.map((type) => ({ value: type, label: t(`statement.types.${type}`) }))}
        value={values.type}
        onChange={(type) => onChange({ type })}
      />
      <MethodFilterChip value={values.method} onChange={(method) => onChange({ method })} />
      <UnitFilterChip />
      <DeviceFilterChip value={values.deviceId} onChange={(deviceId) => onChange({ deviceId })} />
      <FilterChip
        label={t('statement.filters.reconciliation')}
        allLabel={t('common.all')}
        options={RECONCILIATION_STATES.map((state) => ({ value: state, label: t(`statement.filters.${state}`) }))}
        value={values.reconciled === null ? null : reconciliationState}
        onChange={(state) => onChange({ reconciled: state === null ? null : state === 'reconciled' })}
      />
    </ChipBar>
  );
}
