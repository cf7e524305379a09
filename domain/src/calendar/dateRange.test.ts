import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addCalendarDays } from './calendarDate';
import { getMonthRange, listDates, splitRangeByMonth } from './dateRange';

test('getMonthRange includes a leap day', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

describe('listDates', () => {
  test('includes both bounds', () => {
    expect(listDates({ from: '2027-02-27', to: '2027-03-01' })).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
  });

  test('returns no dates for a reversed range', () => {
    expect(listDates({ from: '2027-03-10', to: '2027-03-01' })).toEqual([]);
  });
});

describe('splitRangeByMonth', () => {
  test('separates whole months from partial months', () => {
    expect(splitRangeByMonth({ from: '2027-11-20', to: '2028-02-28' })).toEqual({
      months: ['2027-12', '2028-01'],
      dayRanges: [
        { from: '2027-11-20', to: '2027-11-30' },
        { from: '2028-02-01', to: '2028-02-28' },
      ],
    });
  });

  test('returns no day range for exactly one month', () => {
    expect(splitRangeByMonth({ from: '2027-04-01', to: '2027-04-30' })).toEqual({ months: ['2027-04'], dayRanges: [] });
  });

  test('returns nothing for a reversed range', () => {
    expect(splitRangeByMonth({ from: '2027-04-20', to: '2027-04-10' })).toEqual({ months: [], dayRanges: [] });
  });

  test('covers every date of the range exactly once', () => {
    fc.assert(
      fc.property(fc.nat(1000), fc.nat(150), (startOffset, dayCount) => {
        const from = addCalendarDays('2027-01-01', startOffset);
        const range = { from, to: addCalendarDays(from, dayCount) };
        const { months, dayRanges } = splitRangeByMonth(range);
        expect([...months.map(getMonthRange), ...dayRanges].flatMap(listDates).sort()).toEqual(listDates(range));
      }),
      { seed: 1 },
    );
  });
});
