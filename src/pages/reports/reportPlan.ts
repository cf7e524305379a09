// Decides which dates a report covers and which summaries it reads, so that its cost has a bound.
import {
  addCalendarDays,
  addCalendarMonths,
  countCalendarDays,
  getMonth,
  getMonthRange,
  getWeekStart,
  listDates,
  type DateRange,
  type PeriodType,
} from '@vintem/domain';

export const granularities = ['day', 'week', 'month'] as const;
export type Granularity = (typeof granularities)[number];

/** A longer range is read from monthly summaries. */
export const MAX_EXACT_DAY_COUNT = 92;

const DAY_COUNT_BOUNDS: Record<Granularity, { min: number; max: number }> = {
  day: { min: 1, max: 62 },
  week: { min: 14, max: MAX_EXACT_DAY_COUNT },
  month: { min: 59, max: Infinity },
};

const BUCKET_KEY_GETTERS: Record<Granularity, (date: string) => string> = {
  day: (date) => date,
  week: getWeekStart,
  month: getMonth,
};

export interface ReportPlan {
  range: DateRange;
  /** As many days, or for monthly summaries as many months, immediately before `range`. */
  previousRange: DateRange;
  periodType: PeriodType;
}

function getDayCount({ from, to }: DateRange): number {
  return countCalendarDays(from, to) + 1;
}

export function buildReportPlan(requestedRange: DateRange, today: string): ReportPlan {
  const dayCount = getDayCount(requestedRange);
  if (dayCount <= MAX_EXACT_DAY_COUNT) {
    const { from } = requestedRange;
    const previousRange = { from: addCalendarDays(from, -dayCount), to: addCalendarDays(from, -1) };
    return { range: requestedRange, previousRange, periodType: 'day' };
  }

  const firstMonth = getMonth(requestedRange.from);
  const monthEnd = getMonthRange(getMonth(requestedRange.to)).to;
  const range = { from: getMonthRange(firstMonth).from, to: monthEnd < today ? monthEnd : today };
  const monthCount = listBuckets(range, 'month').length;
  const previousRange = {
    from: getMonthRange(addCalendarMonths(firstMonth, -monthCount)).from,
    to: addCalendarDays(range.from, -1),
  };
  return { range, previousRange, periodType: 'month' };
}

/** Returns `preferred` if it gives a readable chart of `range`, otherwise the finest granularity that does. */
export function resolveGranularity(range: DateRange, preferred: Granularity): Granularity {
  const dayCount = getDayCount(range);
  const isInBounds = (granularity: Granularity): boolean =>
    dayCount >= DAY_COUNT_BOUNDS[granularity].min && dayCount <= DAY_COUNT_BOUNDS[granularity].max;
  return [preferred, ...granularities].find(isInBounds) ?? preferred;
}

/** Partitions `range` into days, weeks from Monday or months. The first and last bucket can be partial. */
export function listBuckets(range: DateRange, granularity: Granularity): DateRange[] {
  const bucketByKey = new Map<string, DateRange>();
  for (const date of listDates(range)) {
    const key = BUCKET_KEY_GETTERS[granularity](date);
    bucketByKey.set(key, { from: bucketByKey.get(key)?.from ?? date, to: date });
  }
  return [...bucketByKey.values()];
}
