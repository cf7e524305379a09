import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Checkbox, Text } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLedgerCells } from '@/hooks/useLedgerCells';
import type { EntryFilters } from '@/services/statement';

import { computeSubtotals } from '../entryTotals';
import type { EntrySelection } from '../hooks/useEntrySelection';

export function DayAmount({ label, cents }: { label: string; cents: number | undefined }): ReactElement | null {
  if (cents === undefined) return null;
  return (
    <View accessible className="max-w-full flex-row items-center gap-1">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Amount cents={cents} size="caption" weight="semibold" tone="secondary" />
    </View>
  );
}

/** Reads the day's summaries, because the loaded pages may hold only part of its rows. */
export function DaySubtotal({ date, filters }: { date: string; filters: EntryFilters }): ReactElement {
  const { t } = useTranslation();
  const cells = useLedgerCells(useCompany().scope, { from: date, to: date }).data;
  const subtotals = computeSubtotals(cells ?? [], filters);

  return (
    <View className="max-w-full flex-row flex-wrap gap-x-3">
      {subtotals.map(({ group, cents }) => (
        <DayAmount
          key={group}
          label={t(subtotals.length > 1 ? `statement.groups.${group}` : 'statement.day.subtotal')}
          cents={cents}
        />
      ))}
    </View>
  );
}

export function DayCheckbox({ date, entrySelection }: { date: string; entrySelection: EntrySelection }): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const isOffline = useIsOffline();
  const { selection, loadingDate, setDaySelected } = entrySelection;

  return (
    <View className="-my-[13px] flex-row items-center gap-2 pr-[17px]">
      <Text aria-hidden variant="caption" weight="semibold" tone="primary">
        {t(loadingDate === date ? 'common.loading' : 'statement.day.whole')}
      </Text>
      <Checkbox
        isLabelHidden
        isSquare
        label={t('statement.day.select', { day: formatDayHeader(date) })}
        isChecked={selection?.wholeDates.includes(date) ?? false}
        isDisabled={isOffline || loadingDate !== undefined}
        onChange={(isChecked) => setDaySelected(date, isChecked)}
      />
    </View>
  );
}
