import { expect, test } from 'vitest';

import { buildReportPlan, listBuckets, resolveGranularity } from './reportPlan';

const TODAY = '2027-01-10';

test('compares a short range with the same number of days before it', () => {
  expect(buildReportPlan({ from: '2027-01-04', to: TODAY }, TODAY)).toEqual({
    range: { from: '2027-01-04', to: '2027-01-10' },
    previousRange: { from: '2026-12-28', to: '2027-01-03' },
    periodType: 'day',
  });
});

test('keeps the exact dates of a 92-day range', () => {
  expect(buildReportPlan({ from: '2026-08-15', to: '2026-11-14' }, TODAY).periodType).toBe('day');
});

test('widens a 93-day range to whole months', () => {
  expect(buildReportPlan({ from: '2026-08-15', to: '2026-11-15' }, TODAY)).toEqual({
    range: { from: '2026-08-01', to: '2026-11-30' },
    previousRange: { from: '2026-04-01', to: '2026-07-31' },
    periodType: 'month',
  });
});

test('ends a long range today and compares it with as many whole months', () => {
  expect(buildReportPlan({ from: '2026-02-01', to: '2027-01-05' }, TODAY)).toEqual({
    range: { from: '2026-02-01', to: '2027-01-10' },
    previousRange: { from: '2025-02-01', to: '2026-01-31' },
    periodType: 'month',
  });
});

test.each([
  ['2027-01-10', 'month', 'day'],
  ['2027-01-04', 'week', 'day'],
  ['2026-12-12', 'week', 'week'],
  ['2026-10-19', 'day', 'week'],
  ['2026-10-19', 'month', 'month'],
  ['2026-02-01', 'week', 'month'],
] as const)('a range from %s with %s preferred is shown by %s', (from, preferred, expected) => {
  expect(resolveGranularity({ from, to: TODAY }, preferred)).toBe(expected);
});

test('starts weeks on Monday and clips the first and last', () => {
  expect(listBuckets({ from: '2026-12-26', to: '2027-01-05' }, 'week')).toEqual([
    { from: '2026-12-26', to: '2026-12-27' },
    { from: '2026-12-28', to: '2027-01-03' },
    { from: '2027-01-04', to: '2027-01-05' },
  ]);
});

test('splits months across a year boundary', () => {
  expect(listBuckets({ from: '2026-12-26', to: '2027-01-05' }, 'month')).toEqual([
    { from: '2026-12-26', to: '2026-12-31' },
    { from: '2027-01-01', to: '2027-01-05' },
  ]);
});
