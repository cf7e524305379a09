import { describe, expect, test } from 'vitest';
import { allocatePayout, getSpendableCents } from './balance';

const BALANCES = [
  { unitId: 'small', availableCents: 3_000 },
  { unitId: 'negative', availableCents: -4_000 },
  { unitId: 'large', availableCents: 9_000 },
];

describe('getSpendableCents', () => {
  test.each([
    ['small', 3_000],
    ['large', 8_000],
    ['negative', 0],
    ['unfunded', 0],
    [null, 8_000],
  ])('for unit %s is %i', (unitId, expectedCents) => {
    expect(getSpendableCents(BALANCES, unitId)).toBe(expectedCents);
  });
});

describe('allocatePayout', () => {
  test('takes everything from the named unit', () => {
    expect(allocatePayout(BALANCES, { unitId: 'small', amountCents: 3_000 })).toEqual([
      { unitId: 'small', amountCents: 3_000 },
    ]);
  });

  test('draws on the largest balance first and skips units that it does not need', () => {
    const balances = [...BALANCES, { unitId: 'medium', availableCents: 5_000 }];

    expect(allocatePayout(balances, { unitId: null, amountCents: 13_000 })).toEqual([
      { unitId: 'large', amountCents: 9_000 },
      { unitId: 'medium', amountCents: 4_000 },
    ]);
  });

  test('throws for an amount above the company total', () => {
    expect(() => allocatePayout(BALANCES, { unitId: null, amountCents: 8_001 })).toThrow(
      'amountCents must be at most 8000, received 8001',
    );
  });
});
