// Dates are YYYY-MM-DD and months are YYYY-MM. date-fns parses and formats them in the same local time zone, and no
// Date object leaves this module, so the zone does not affect a result.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isCalendarDate(text: string): boolean {
  return DATE_PATTERN.test(text) && isValid(parseISO(text));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseLocalDate(date), dayCount), 'yyyy-MM-dd');
}

/** Returns to − from in days: negative when to is the earlier date. */
export function countCalendarDays(from: string, to: string): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return parseLocalDate(date).getDay();
}

/** Returns the Monday on or before date. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, -((getWeekday(date) + 6) % 7));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addCalendarMonths(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseLocalDate(`${month}-01`), monthCount), 'yyyy-MM');
}

export function countDaysInMonth(month: string): number {
  return getDaysInMonth(parseLocalDate(`${month}-01`));
}

/** Returns DD/MM/YYYY. */
export function formatBrazilianDate(date: string): string {
  return lightFormat(parseLocalDate(date), 'dd/MM/yyyy');
}

function parseLocalDate(date: string): Date {
  if (!isCalendarDate(date)) throw new RangeError(`date must be a valid YYYY-MM-DD date, received "${date}"`);
  return parseISO(date);
}
