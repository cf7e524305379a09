import { getMonth } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import { Field, FieldBox } from './Field';
import { Icon } from './Icon';
import { MonthCalendar } from './MonthCalendar';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD` */
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  hint?: string;
  /** Translated text. */
  error?: string | null;
}

export function DateField({ label, value, onChange, minDate, maxDate, hint, error }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const today = useToday();
  const [openMonth, setOpenMonth] = useState<string | null>(null);
  const text = value ? formatLongDate(value) : t('common.field.chooseDate');

  function openCalendar(): void {
    Keyboard.dismiss();
    setOpenMonth(getMonth(value ?? (minDate && minDate > today ? minDate : today)));
  }

  function selectDate(date: string): void {
    setOpenMonth(null);
    onChange(date);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Pressable role="button" aria-label={`${label}: ${text}`} onPress={openCalendar} className="active:opacity-70">
        <FieldBox hasError={Boolean(error)}>
          <View className="min-h-[52px] flex-1 flex-row items-center gap-3 px-3 py-2">
            <Icon name="calendar-outline" tone="secondary" />
            <Text variant="button" weight="regular" tone={value ? 'default' : 'secondary'} className="flex-1">
              {text}
            </Text>
            <Icon name="chevron-down" size={18} tone="secondary" />
          </View>
        </FieldBox>
      </Pressable>
      {openMonth !== null && (
        <Sheet isOpen onClose={() => setOpenMonth(null)} title={label}>
          <MonthCalendar
            month={openMonth}
            onMonthChange={setOpenMonth}
            selection={value}
            onSelectDate={selectDate}
            minDate={minDate}
            maxDate={maxDate}
          />
        </Sheet>
      )}
    </Field>
  );
}
