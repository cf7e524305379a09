import {
  addCalendarDays,
  countCalendarDays,
  getMonth,
  getMonthRange,
  splitRangeByMonth,
  type DateRange,
  type LedgerCell,
} from '@vintem/domain';

export interface SummaryPlan {
  /** `YYYY-MM` bounds; null when the range needs no monthly summary. */
  months: DateRange | null;
  /** At most two. One that lies outside the requested range is subtracted from its month. */
  dayRanges: DateRange[];
}

const TOTAL_FIELDS = [
  'count',
  'amountCents',
  'availableDeltaCents',
  'reconciledCount',
  'reconciledAmountCents',
] as const;

/** Reads a partial month as its days, or as the month less its other days when that takes fewer documents. */
export function planSummaries(requestedRange: DateRange): SummaryPlan {
  const { months, dayRanges: partialMonths } = splitRangeByMonth(requestedRange);
  const dayRanges: DateRange[] = [];

  for (const range of partialMonths) {
    const month = getMonth(range.from);
    const dayCount = countCalendarDays(range.from, range.to) + 1;
    const { from, to } = getMonthRange(month);
    const otherDayCount = countCalendarDays(from, to) + 1 - dayCount;
    if (dayCount <= otherDayCount + 1) {
      dayRanges.push(range);
      continue;
    }

    months.push(month);
    if (from < range.from) dayRanges.push({ from, to: addCalendarDays(range.from, -1) });
    if (range.to < to) dayRanges.push({ from: addCalendarDays(range.to, 1), to });
  }

  months.sort();
  const [firstMonth, lastMonth] = [months[0], months[months.length - 1]];
  return { months: firstMonth && lastMonth ? { from: firstMonth, to: lastMonth } : null, dayRanges };
}

function getMonthCellKey({ unitId, period, deviceId, method, kind }: LedgerCell): string {
  return [unitId, getMonth(period), deviceId, method, kind].join('/');
}

/** Returns the months' cells without the entries of `dayCells`, and without the cells that this leaves empty. */
export function subtractDayCells(monthCells: LedgerCell[], dayCells: LedgerCell[]): LedgerCell[] {
  const cellByKey = new Map(monthCells.map((cell) => [getMonthCellKey(cell), { ...cell }]));
  for (const dayCell of dayCells) {
    const monthCell = cellByKey.get(getMonthCellKey(dayCell));
    if (monthCell) for (const field of TOTAL_FIELDS) monthCell[field] -= dayCell[field];
  }
  return [...cellByKey.values()].filter((cell) => cell.count > 0);
}
