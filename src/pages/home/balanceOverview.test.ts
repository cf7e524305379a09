import { expect, test } from 'vitest';

import { buildBalanceOverview } from './balanceOverview';

const BALANCES = [
  { unitId: 'first', availableCents: 10_000 },
  { unitId: 'second', availableCents: -3_000 },
];

test('deducts a negative unit from the total', () => {
  expect(buildBalanceOverview(BALANCES, null)).toEqual({
    availableCents: 7_000,
    spendableCents: 7_000,
  });
});

test('limits what the selected unit can spend to the total', () => {
  expect(buildBalanceOverview(BALANCES, 'first')).toMatchObject({ availableCents: 10_000, spendableCents: 7_000 });
});

test('shows a negative unit as negative, with nothing to spend', () => {
  expect(buildBalanceOverview(BALANCES, 'second')).toMatchObject({ availableCents: -3_000, spendableCents: 0 });
});
