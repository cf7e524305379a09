import { getBankHoliday, type BankHoliday } from './bankHolidays';
import { addCalendarDays, getWeekday } from './calendarDate';
import { listDates } from './dateRange';

const SUNDAY = 0;
const SATURDAY = 6;

export function isBusinessDay(date: string): boolean {
  return !isWeekend(date) && getBankHoliday(date) === null;
}

export function getBusinessDayOnOrAfter(date: string): string {
  let candidateDate = date;
  while (!isBusinessDay(candidateDate)) candidateDate = addCalendarDays(candidateDate, 1);
  return candidateDate;
}

/** Returns the first holiday that moved nominalDate to dueDate. A holiday on a weekend moves nothing. */
export function getHolidayBetween(nominalDate: string, dueDate: string): BankHoliday | null {
  const skippedDates = listDates({ from: nominalDate, to: addCalendarDays(dueDate, -1) });
  const holidays = skippedDates.filter((date) => !isWeekend(date)).map(getBankHoliday);
  return holidays.find((holiday) => holiday !== null) ?? null;
}

function isWeekend(date: string): boolean {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY;
}
