import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addCalendarDays,
  addCalendarMonths,
  countCalendarDays,
  formatBrazilianDate,
  getMonth,
  getWeekday,
  isCalendarDate,
} from './calendarDate';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['2027-1-5', false],
  ['2027-01-05T00:00:00Z', false],
  ['', false],
])('isCalendarDate(%j) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-11', 3, '2028-02'],
  ['2027-01', -1, '2026-12'],
])('%s plus %i months is %s', (month, monthCount, expected) => {
  expect(addCalendarMonths(month, monthCount)).toBe(expected);
});

test('countCalendarDays is negative when to precedes from', () => {
  expect(countCalendarDays('2027-03-20', '2027-03-10')).toBe(-10);
});

test('getMonth returns YYYY-MM', () => {
  expect(getMonth('2027-03-05')).toBe('2027-03');
});

test('formatBrazilianDate returns DD/MM/YYYY', () => {
  expect(formatBrazilianDate('2027-03-05')).toBe('05/03/2027');
});

test('an invalid date is named in the error', () => {
  expect(() => addCalendarDays('2027-02-30', 1)).toThrow('date must be a valid YYYY-MM-DD date, received "2027-02-30"');
});

test('date arithmetic agrees with UTC arithmetic in any local time zone', () => {
  fc.assert(
    fc.property(fc.nat(20_000), (dayCount) => {
      const instant = new Date(Date.UTC(2000, 0, 1 + dayCount));
      const date = instant.toISOString().slice(0, 10);
      expect(addCalendarDays('2000-01-01', dayCount)).toBe(date);
      expect(countCalendarDays('2000-01-01', date)).toBe(dayCount);
      expect(getWeekday(date)).toBe(instant.getUTCDay());
    }),
    { seed: 1, numRuns: 1000 },
  );
});
