import { describe, expect, test } from 'vitest';

import { getBusinessDayOnOrAfter, getHolidayBetween, isBusinessDay } from './businessDays';

test.each([
  ['a Friday', '2030-03-01', true],
  ['a Saturday', '2030-03-02', false],
  ['a Sunday', '2030-03-03', false],
  ['Carnival Monday', '2030-03-04', false],
  ['Ash Wednesday', '2030-03-06', true],
])('isBusinessDay for %s, %s, is %s', (_, date, expected) => {
  expect(isBusinessDay(date)).toBe(expected);
});

test.each([
  ['2030-03-01', '2030-03-01'],
  ['2030-03-02', '2030-03-06'],
  ['2030-11-15', '2030-11-18'],
])('the business day on or after %s is %s', (date, expected) => {
  expect(getBusinessDayOnOrAfter(date)).toBe(expected);
});

describe('getHolidayBetween', () => {
  test('returns the holiday that follows a weekend', () => {
    expect(getHolidayBetween('2030-03-02', '2030-03-06')).toBe('carnival');
  });

  test('returns the holiday on the nominal date', () => {
    expect(getHolidayBetween('2030-05-01', '2030-05-02')).toBe('laborDay');
  });

  test('ignores a holiday on a weekend', () => {
    expect(getHolidayBetween('2030-09-07', '2030-09-09')).toBeNull();
  });

  test('returns null for a date that did not move', () => {
    expect(getHolidayBetween('2030-03-01', '2030-03-01')).toBeNull();
  });
});
