import type { SalesSummary } from '@vintem/domain';
import { expect, test } from 'vitest';

import { listHourlySales } from './hourlySales';

function buildSummary(hourlyCents: SalesSummary['hourlyCents']): SalesSummary {
  return { id: 'summary', unitId: 'unit', period: '2027-01-11', totals: {}, hourlyCents };
}

function listHours(hourlyCents: SalesSummary['hourlyCents'], currentHour: number | null): number[] {
  return listHourlySales([buildSummary(hourlyCents)], { deviceId: null, currentHour }).map(({ hour }) => hour);
}

test('sums an hour over units and devices', () => {
  const summaries = [buildSummary({ first: { 9: 100 }, none: { 9: 20 } }), buildSummary({ second: { 9: 3 } })];

  expect(listHourlySales(summaries, { deviceId: null, currentHour: 9 }).at(-1)).toEqual({ hour: 9, cents: 123 });
});

test('counts only the selected device', () => {
  const summaries = [buildSummary({ first: { 9: 100 }, second: { 9: 20 } })];

  expect(listHourlySales(summaries, { deviceId: 'second', currentHour: 9 }).at(-1)).toEqual({ hour: 9, cents: 20 });
});

test('spans from the first sale to the current hour', () => {
  expect(listHours({ none: { 6: 100 } }, 16)).toEqual([6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16]);
});

test('ends a past day at its last sale', () => {
  expect(listHours({ none: { 12: 100 } }, null)).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test('keeps nine hours just after midnight', () => {
  expect(listHours({ none: { 0: 100 } }, 0)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('has no hours when every sale was refused', () => {
  expect(listHours(undefined, 14)).toEqual([]);
});
