import type { ReceivableCell, ReceivableStatus } from '@vintem/domain';
import { expect, test } from 'vitest';

import { getDefaultDate, sumDayPayments } from './receivableTotals';

const TODAY = '2027-01-11';

function buildCell(dueDate: string, status: ReceivableStatus): ReceivableCell {
  return { dueDate, status, count: 1, grossCents: 10_000, feeCents: 399, netCents: 9601 };
}

test('sums the scheduled and settled receivables of the day, without the withheld ones', () => {
  const cells = [
    buildCell('2027-01-11', 'scheduled'),
    buildCell('2027-01-11', 'settled'),
    buildCell('2027-01-11', 'withheld'),
    buildCell('2027-01-12', 'scheduled'),
  ];

  expect(sumDayPayments(cells, '2027-01-11')).toEqual({
    count: 2,
    grossCents: 20_000,
    feeCents: 798,
    netCents: 19_202,
  });
});

test('opens a month on its earliest scheduled date', () => {
  const cells = [
    buildCell('2027-01-20', 'scheduled'),
    buildCell('2027-01-12', 'scheduled'),
    buildCell('2027-01-08', 'settled'),
  ];

  expect(getDefaultDate(cells, '2027-01', TODAY)).toBe('2027-01-12');
});

test('opens the current month on today when nothing is scheduled in it', () => {
  const cells = [buildCell('2027-01-08', 'settled'), buildCell('2027-02-11', 'scheduled')];

  expect(getDefaultDate(cells, '2027-01', TODAY)).toBe('2027-01-11');
});

test('opens a past month on its first day with receivables', () => {
  expect(getDefaultDate([buildCell('2026-12-08', 'settled')], '2026-12', TODAY)).toBe('2026-12-08');
});

test('opens an empty month on its first day', () => {
  expect(getDefaultDate([], '2027-03', TODAY)).toBe('2027-03-01');
});
