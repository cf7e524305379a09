import {
  addCalendarDays,
  addCalendarMonths,
  getMonth,
  getMonthRange,
  getWeekStart,
  type DateRange,
} from '@vintem/domain';

export type PeriodPreset =
  | 'today'
  | 'yesterday'
  | 'last7Days'
  | 'last30Days'
  | 'thisMonth'
  | 'lastMonth'
  | 'thisYear'
  | 'last12Weeks'
  | 'last12Months';

/** A preset stays relative to the current date; a range is fixed. */
export type Period = PeriodPreset | DateRange;

/** Returns the dates of `period`. No preset extends past `today`. */
export function resolvePeriod(period: Period, today: string): DateRange {
  switch (period) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addCalendarDays(today, -1), to: addCalendarDays(today, -1) };
    case 'last7Days':
      return { from: addCalendarDays(today, -6), to: today };
    case 'last30Days':
      return { from: addCalendarDays(today, -29), to: today };
    case 'thisMonth':
      return { from: `${getMonth(today)}-01`, to: today };
    case 'lastMonth':
      return getMonthRange(addCalendarMonths(getMonth(today), -1));
    case 'thisYear':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
    case 'last12Weeks':
      return { from: addCalendarDays(getWeekStart(today), -11 * 7), to: today };
    case 'last12Months':
      return { from: `${addCalendarMonths(getMonth(today), -11)}-01`, to: today };
    default:
      return period;
  }
}

/** A press on a later date extends a one-day range; any other press starts a new range. */
export function selectRangeDate(range: DateRange | null, date: string): DateRange {
  if (range && range.from === range.to && date > range.from) return { from: range.from, to: date };
  return { from: date, to: date };
}
