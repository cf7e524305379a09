import { countCalendarDays, getMonth, type DateRange } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import { Button } from './Button';
import { Chip } from './Chip';
import { MonthCalendar } from './MonthCalendar';
import { OptionList, type Option } from './OptionList';
import { selectRangeDate, type Period, type PeriodPreset } from './period';
import { Sheet } from './Sheet';
import { Text } from './Text';

const DEFAULT_PRESETS: readonly PeriodPreset[] = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
];
const DEFAULT_MAX_DAY_COUNT = 366;

type PeriodOption = PeriodPreset | 'all' | 'custom';

interface PeriodChipProps {
  /** Null means no period filter. `resolvePeriod` gives the dates. */
  value: Period | null;
  onChange: (period: Period) => void;
  /** Adds the "all time" option. */
  onClear?: () => void;
  presets?: readonly PeriodPreset[];
  /** The longest custom range. */
  maxDayCount?: number;
}

export function PeriodChip({
  value,
  onChange,
  onClear,
  presets = DEFAULT_PRESETS,
  maxDayCount = DEFAULT_MAX_DAY_COUNT,
}: PeriodChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormat();
  const [step, setStep] = useState<'closed' | 'presets' | 'calendar'>('closed');

  const title = t('common.periods.title');
  const selectedOption: PeriodOption = typeof value === 'string' ? value : value === null ? 'all' : 'custom';
  const valueLabel = typeof value === 'string' ? t(`common.periods.${value}`) : value && formatRange(value);
  const optionValues: PeriodOption[] = onClear ? ['all', ...presets, 'custom'] : [...presets, 'custom'];
  const options: Option<PeriodOption>[] = optionValues.map((option) => ({
    value: option,
    label: t(`common.periods.${option}`),
  }));

  function applyPeriod(period: Period | 'all'): void {
    setStep('closed');
    if (period === 'all') onClear?.();
    else onChange(period);
  }

  return (
    <>
      <Chip
        label={valueLabel ?? title}
        accessibilityLabel={valueLabel ? `${title}: ${valueLabel}` : title}
        isSelected={value !== null}
        hasChevron
        onPress={() => setStep('presets')}
      />
      <Sheet isOpen={step !== 'closed'} onClose={() => setStep('closed')} title={title}>
        {step === 'calendar' ? (
          <RangePicker
            initialRange={typeof value === 'string' ? null : value}
            maxDayCount={maxDayCount}
            onApply={applyPeriod}
          />
        ) : (
          <OptionList
            options={options}
            value={selectedOption}
            onChange={(option: PeriodOption) => (option === 'custom' ? setStep('calendar') : applyPeriod(option))}
          />
        )}
      </Sheet>
    </>
  );
}

interface RangePickerProps {
  initialRange: DateRange | null;
  maxDayCount: number;
  onApply: (range: DateRange) => void;
}

function RangePicker({ initialRange, maxDayCount, onApply }: RangePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormat();
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  const [month, setMonth] = useState(getMonth(initialRange?.to ?? today));

  const isTooLong = range !== null && countCalendarDays(range.from, range.to) >= maxDayCount;
  const rangeLabel = range ? formatRange(range) : t('common.periods.chooseRange');

  return (
    <>
      <Text aria-live="polite" tone={isTooLong ? 'negative' : 'secondary'}>
        {isTooLong ? t('common.periods.rangeTooLong', { maxDayCount }) : rangeLabel}
      </Text>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selection={range}
        onSelectDate={(date) => setRange(selectRangeDate(range, date))}
        maxDate={today}
      />
      <Button
        label={t('common.actions.apply')}
        isDisabled={range === null || isTooLong}
        onPress={() => range && onApply(range)}
      />
    </>
  );
}
