import { addCalendarDays, countCalendarDays, getBusinessDayOnOrAfter } from '../calendar';

export type SlipKind = 'bank' | 'utility' | 'tax';

// The factor runs from 1000 to 9999 and then restarts at 1000, as it did on 2025-02-22.
const FIRST_CYCLE_START_DATE = '2000-07-03';
const MIN_FACTOR = 1000;
const CYCLE_DAYS = 9000;

export function encodeDueDateFactor(dueDate: string): number {
  const dayCount = countCalendarDays(FIRST_CYCLE_START_DATE, dueDate);
  if (dayCount < 0) throw new RangeError(`dueDate must be ${FIRST_CYCLE_START_DATE} or later, received ${dueDate}`);
  return MIN_FACTOR + (dayCount % CYCLE_DAYS);
}

/** Returns the date of factor in the cycle nearest referenceDate, or null when factor encodes no due date. */
export function decodeDueDateFactor(factor: number, referenceDate: string): string | null {
  if (factor < MIN_FACTOR) return null;

  const firstCycleDate = addCalendarDays(FIRST_CYCLE_START_DATE, factor - MIN_FACTOR);
  const cycleIndex = Math.max(Math.round(countCalendarDays(firstCycleDate, referenceDate) / CYCLE_DAYS), 0);
  return addCalendarDays(firstCycleDate, cycleIndex * CYCLE_DAYS);
}

/** A slip due on a non-banking day, or on the year's last banking day, is payable on the next one, unless it is a tax. */
export function getLastPayableDate(dueDate: string, kind: SlipKind): string {
  if (kind === 'tax') return dueDate;

  const businessDay = getBusinessDayOnOrAfter(dueDate);
  const nextBusinessDay = getBusinessDayOnOrAfter(addCalendarDays(businessDay, 1));
  const isLastOfYear = businessDay.slice(0, 4) !== nextBusinessDay.slice(0, 4);
  return isLastOfYear ? nextBusinessDay : businessDay;
}
