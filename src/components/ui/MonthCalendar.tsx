import { addCalendarMonths, getMonth, type DateRange } from '@vintem/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { listMonthWeeks } from './monthWeeks';
import { Text } from './Text';

interface MonthCalendarProps {
  /** `YYYY-MM` */
  month: string;
  onMonthChange: (month: string) => void;
  /** One date or a range. */
  selection: string | DateRange | null;
  onSelectDate: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  /** Short text below the day's number, such as "3,9 mil". It is gray on past days. */
  getDayCaption?: (date: string) => string | undefined;
}

export function MonthCalendar({
  month,
  onMonthChange,
  selection,
  onSelectDate,
  minDate,
  maxDate,
  getDayCaption,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthTitle, formatLongDate } = useDateFormat();
  const today = useToday();
  const range = typeof selection === 'string' ? { from: selection, to: selection } : selection;

  return (
    <Card isPadded={false} className="px-1 pb-2">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('common.calendar.previousMonth')}
          isDisabled={minDate !== undefined && month <= getMonth(minDate)}
          onPress={() => onMonthChange(addCalendarMonths(month, -1))}
        />
        <Text aria-live="polite" weight="semibold" className="flex-1 text-center">
          {formatMonthTitle(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('common.calendar.nextMonth')}
          isDisabled={maxDate !== undefined && month >= getMonth(maxDate)}
          onPress={() => onMonthChange(addCalendarMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {t('common.dates.shortWeekdays', { returnObjects: true }).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {weekday.charAt(0).toUpperCase()}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, weekday) => (
            <View key={weekday} className="flex-1">
              {date !== null && (
                <Day
                  date={date}
                  label={formatLongDate(date)}
                  caption={getDayCaption?.(date)}
                  hasCaptionSpace={getDayCaption !== undefined}
                  range={range}
                  today={today}
                  isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

interface DayProps {
  date: string;
  label: string;
  caption: string | undefined;
  hasCaptionSpace: boolean;
  range: DateRange | null;
  today: string;
  isDisabled: boolean;
  onPress: () => void;
}

function Day({ date, label, caption, hasCaptionSpace, range, today, isDisabled, onPress }: DayProps): ReactElement {
  const isToday = date === today;
  const captionTone = date < today ? 'secondary' : 'positive';
  const isEndpoint = date === range?.from || date === range?.to;
  const isInRange = range !== null && date >= range.from && date <= range.to;
  const unselectedTone = hasCaptionSpace && !caption && !isToday ? 'secondary' : 'default';

  return (
    <Pressable
      role="button"
      aria-label={caption ? `${label}, ${caption}` : label}
      accessibilityState={{ selected: isInRange }}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'active:opacity-60',
        isInRange && 'bg-primary-soft',
        date === range?.from && 'rounded-l-input',
        date === range?.to && 'rounded-r-input',
        isDisabled && 'opacity-35',
      )}
    >
      <View
        className={clsx(
          'min-h-11 items-center rounded-input border',
          hasCaptionSpace ? 'pt-1' : 'justify-center',
          isEndpoint && 'bg-primary',
          isToday && !isInRange ? 'border-chart' : 'border-transparent',
        )}
      >
        <Text
          tone={isEndpoint ? 'onPrimary' : unselectedTone}
          weight={isEndpoint || isToday ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
        {caption ? (
          <Text
            variant="micro"
            weight="semibold"
            tone={isEndpoint ? 'onPrimary' : captionTone}
            allowFontScaling={false}
            className="text-center"
          >
            {caption}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
