import { getMonthRange, getWeekday, listDates } from '@vintem/domain';
import { daysInWeek } from 'date-fns/constants';

/** Returns the month as weeks from Sunday to Saturday, with null for the days of other months. */
export function listMonthWeeks(month: string): (string | null)[][] {
  const range = getMonthRange(month);
  const dates = listDates(range);
  const offset = getWeekday(range.from);

  return Array.from({ length: Math.ceil((offset + dates.length) / daysInWeek) }, (_, weekIndex) =>
    Array.from({ length: daysInWeek }, (_, weekday) => dates[weekIndex * daysInWeek + weekday - offset] ?? null),
  );
}
