import { expect, test } from 'vitest';

import { mergeSalesPages } from './salesPages';

function buildPage(days: number[], hasMore: boolean) {
  return { sales: days.map((day) => ({ id: String(day), occurredAt: `2027-01-0${day}T12:00:00.000Z` })), hasMore };
}

test('interleaves complete lists and lists a shared sale once', () => {
  const sales = mergeSalesPages([buildPage([9, 5, 1], false), buildPage([7, 5], false)]);

  expect(sales.map((sale) => sale.id)).toEqual(['9', '7', '5', '1']);
});

test('holds back sales older than the end of a list that has more', () => {
  const sales = mergeSalesPages([buildPage([9, 6], true), buildPage([7, 2], false)]);

  expect(sales.map((sale) => sale.id)).toEqual(['9', '7', '6']);
});
