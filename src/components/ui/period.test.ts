import { expect, test } from 'vitest';

import { resolvePeriod, selectRangeDate } from './period';

test.each([
  ['today', '2027-01-03', '2027-01-03'],
  ['yesterday', '2027-01-02', '2027-01-02'],
  ['last7Days', '2026-12-28', '2027-01-03'],
  ['last30Days', '2026-12-05', '2027-01-03'],
  ['thisMonth', '2027-01-01', '2027-01-03'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-01-03'],
  ['last12Weeks', '2026-10-12', '2027-01-03'],
  ['last12Months', '2026-02-01', '2027-01-03'],
] as const)('resolves %s on 2027-01-03', (preset, from, to) => {
  expect(resolvePeriod(preset, '2027-01-03')).toEqual({ from, to });
});

test('extends a one-day range to a later date', () => {
  expect(selectRangeDate({ from: '2027-01-04', to: '2027-01-04' }, '2027-01-08')).toEqual({
    from: '2027-01-04',
    to: '2027-01-08',
  });
});

test('starts a new range on a date before the first one', () => {
  expect(selectRangeDate({ from: '2027-01-04', to: '2027-01-04' }, '2027-01-02')).toEqual({
    from: '2027-01-02',
    to: '2027-01-02',
  });
});

test('starts a new range after a complete one', () => {
  expect(selectRangeDate({ from: '2027-01-04', to: '2027-01-06' }, '2027-01-08')).toEqual({
    from: '2027-01-08',
    to: '2027-01-08',
  });
});
