import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { computeFeeCents, computeGrossForNetCents } from './fees';

describe('computeFeeCents', () => {
  test.each([
    [12_500, 199, 0, 249],
    [25, 200, 0, 1],
    [24, 200, 0, 0],
    [12_500, 199, 50, 299],
    [100, 0, 290, 290],
  ])('charges %i cents at %i bp plus %i a fee of %i', (grossCents, rateBp, fixedCents, expected) => {
    expect(computeFeeCents(grossCents, { rateBp, fixedCents })).toBe(expected);
  });

  test('is exact when the intermediate product exceeds the safe integer range', () => {
    expect(computeFeeCents(9_007_199_254_740_991, { rateBp: 5000, fixedCents: 0 })).toBe(4_503_599_627_370_496);
    expect(computeFeeCents(9_000_000_000_004_999, { rateBp: 1, fixedCents: 0 })).toBe(900_000_000_000);
  });

  test.each([-1, 10.5, NaN, 2 ** 53])('throws for grossCents %d', (grossCents) => {
    expect(() => computeFeeCents(grossCents, { rateBp: 100, fixedCents: 0 })).toThrow(/^grossCents must be/);
  });

  test('names an out-of-range rate in its error', () => {
    expect(() => computeFeeCents(100, { rateBp: 10_001, fixedCents: 0 })).toThrow(
      'rateBp must be an integer from 0 to 10000, received 10001',
    );
  });

  test('is within half a cent of the exact fee', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.nat(10_000), (grossCents, rateBp) => {
        const feeCents = computeFeeCents(grossCents, { rateBp, fixedCents: 0 });
        const scaledError = BigInt(feeCents) * 10_000n - BigInt(grossCents) * BigInt(rateBp);
        expect(scaledError).toBeGreaterThan(-5000n);
        expect(scaledError).toBeLessThanOrEqual(5000n);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('computeGrossForNetCents', () => {
  test.each([
    [30_000, 399, 0, 31_247],
    [5000, 0, 290, 5290],
    [0, 9000, 0, 0],
  ])('grosses up %i cents at %i bp plus %i to %i', (netCents, rateBp, fixedCents, expected) => {
    expect(computeGrossForNetCents(netCents, { rateBp, fixedCents })).toBe(expected);
  });

  test('throws for a rate of 100%', () => {
    expect(() => computeGrossForNetCents(100, { rateBp: 10_000, fixedCents: 0 })).toThrow(/^rateBp must be/);
  });

  test('returns the smallest gross amount that yields the net amount', () => {
    const feeRules = fc.record({ rateBp: fc.nat(9999), fixedCents: fc.nat(1000) });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100_000_000 }), feeRules, (netCents, feeRule) => {
        const grossCents = computeGrossForNetCents(netCents, feeRule);
        expect(grossCents - computeFeeCents(grossCents, feeRule)).toBe(netCents);
        expect(grossCents - 1 - computeFeeCents(grossCents - 1, feeRule)).toBeLessThan(netCents);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
