import { addCalendarDays, addCalendarMonths, countCalendarDays, countDaysInMonth, getMonth } from './calendarDate';

/** Both bounds are inclusive. A range whose from is after its to is empty. */
export type DateRange = { from: string; to: string };

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: `${month}-${countDaysInMonth(month)}` };
}

export function listDates({ from, to }: DateRange): string[] {
  const dayCount = Math.max(countCalendarDays(from, to) + 1, 0);
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(from, index));
}

/** Partitions range into the whole months that it contains and at most two partial months, each in date order. */
export function splitRangeByMonth(range: DateRange): { months: string[]; dayRanges: DateRange[] } {
  const months: string[] = [];
  const dayRanges: DateRange[] = [];

  for (const month of listMonths(range)) {
    const monthRange = getMonthRange(month);
    const from = range.from > monthRange.from ? range.from : monthRange.from;
    const to = range.to < monthRange.to ? range.to : monthRange.to;
    if (from === monthRange.from && to === monthRange.to) months.push(month);
    else dayRanges.push({ from, to });
  }
  return { months, dayRanges };
}

function listMonths({ from, to }: DateRange): string[] {
  if (countCalendarDays(from, to) < 0) return [];

  let month = getMonth(from);
  const months = [month];
  while (month < getMonth(to)) {
    month = addCalendarMonths(month, 1);
    months.push(month);
  }
  return months;
}
