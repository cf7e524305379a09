import { addCalendarDays, getMonth } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, MonthCalendar, Sheet, Text } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

interface DayPickerProps {
  date: string;
  onChange: (date: string) => void;
}

/** Steps one day at a time, or opens a calendar. The last day is today. */
export function DayPicker({ date, onChange }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayHeader } = useDateFormat();
  const today = useToday();
  const [openMonth, setOpenMonth] = useState<string | null>(null);

  function selectDate(nextDate: string): void {
    setOpenMonth(null);
    onChange(nextDate);
  }

  return (
    <View className="flex-row items-center rounded-input border border-border bg-surface">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('reports.closing.previousDay')}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <Pressable
        role="button"
        aria-label={`${t('reports.closing.chooseDay')}: ${formatDayHeader(date)}`}
        onPress={() => setOpenMonth(getMonth(date))}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-2 py-1 active:opacity-60"
      >
        <Icon name="calendar-outline" size={16} tone="secondary" />
        <Text weight="semibold" className="shrink text-center">
          {formatDayHeader(date)}
        </Text>
      </Pressable>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('reports.closing.nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      {openMonth !== null && (
        <Sheet isOpen onClose={() => setOpenMonth(null)} title={t('reports.closing.chooseDay')}>
          <MonthCalendar
            month={openMonth}
            onMonthChange={setOpenMonth}
            selection={date}
            onSelectDate={selectDate}
            maxDate={today}
          />
        </Sheet>
      )}
    </View>
  );
}
