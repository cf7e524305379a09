import { addCalendarDays, getMonthRange, listDates } from '@vintem/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildLedgerCell } from '../../test/support/buildLedgerCell';
import { planSummaries, subtractDayCells } from './ledgerRange';

test('reads most of a month as the month less its other days', () => {
  expect(planSummaries({ from: '2026-12-04', to: '2027-01-02' })).toEqual({
    months: { from: '2026-12', to: '2026-12' },
    dayRanges: [
      { from: '2026-12-01', to: '2026-12-03' },
      { from: '2027-01-01', to: '2027-01-02' },
    ],
  });
});

test('covers each date of any range once, with at most two day ranges and 32 days', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.nat(100), (startOffset, dayCount) => {
      const from = addCalendarDays('2027-01-01', startOffset);
      const range = { from, to: addCalendarDays(from, dayCount) };
      const { months, dayRanges } = planSummaries(range);
      const days = dayRanges.flatMap(listDates);
      const includedDates = days.filter((date) => date >= range.from && date <= range.to);
      const monthDates = months ? listDates({ from: `${months.from}-01`, to: getMonthRange(months.to).to }) : [];
      const excludedDates = days.filter((date) => !includedDates.includes(date));

      const dates = [...monthDates.filter((date) => !excludedDates.includes(date)), ...includedDates];
      expect(dates.sort()).toEqual(listDates(range));
      expect(dayRanges.length).toBeLessThanOrEqual(2);
      expect(days.length).toBeLessThanOrEqual(32);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("subtracts a day from its own month's cell, and drops a cell with no entry left", () => {
  const monthCells = [
    buildLedgerCell('sale', 900, { period: '2027-01', count: 3, reconciledCount: 2, reconciledAmountCents: 500 }),
    buildLedgerCell('sale', 700, { period: '2027-02' }),
    buildLedgerCell('fee', -9, { period: '2027-01' }),
  ];
  const dayCells = [
    buildLedgerCell('sale', 200, { reconciledCount: 1, reconciledAmountCents: 200 }),
    buildLedgerCell('fee', -9),
  ];

  expect(subtractDayCells(monthCells, dayCells)).toMatchObject([
    { period: '2027-01', count: 2, amountCents: 700, reconciledCount: 1, reconciledAmountCents: 300 },
    { period: '2027-02', count: 1, amountCents: 700 },
  ]);
});
