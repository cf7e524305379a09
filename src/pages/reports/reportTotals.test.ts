import { expect, test } from 'vitest';

import { buildLedgerCell } from '../../../test/support/buildLedgerCell';
import {
  computeChangePercent,
  computeEffectiveRateBp,
  listShares,
  listTrendPoints,
  sumReversals,
} from './reportTotals';

test('gives each method its volume and cost, largest first, without deducting refunds', () => {
  const cells = [
    buildLedgerCell('sale', 10_000, { count: 2 }),
    buildLedgerCell('fee', -99),
    buildLedgerCell('sale', 30_000, { method: 'credit' }),
    buildLedgerCell('fee', -1197, { method: 'credit' }),
    buildLedgerCell('refund', -30_000, { method: 'credit' }),
    buildLedgerCell('withdrawal', -500, { method: null }),
  ];

  expect(listShares(cells, 'method')).toEqual([
    { key: 'credit', saleCount: 1, grossCents: 30_000, feeCents: 1197, netCents: 28_803, ratio: 0.75 },
    { key: 'pix', saleCount: 2, grossCents: 10_000, feeCents: 99, netCents: 9901, ratio: 0.25 },
  ]);
});

test('keeps sales with no device as a share of their own', () => {
  const cells = [buildLedgerCell('sale', 100), buildLedgerCell('sale', 300, { deviceId: 'caixa' })];

  expect(listShares(cells, 'deviceId').map((share) => share.key)).toEqual(['caixa', null]);
});

test('puts daily and monthly cells in their buckets, and zero in an empty one', () => {
  const cells = [buildLedgerCell('sale', 100, { period: '2026-11' }), buildLedgerCell('sale', 300)];
  const buckets = [
    { from: '2026-11-01', to: '2026-11-30' },
    { from: '2026-12-01', to: '2026-12-31' },
    { from: '2027-01-01', to: '2027-01-10' },
  ];

  expect(listTrendPoints(cells, buckets).map((point) => point.grossCents)).toEqual([100, 0, 300]);
});

test('deducts reinstatements from refunds', () => {
  const cells = [
    buildLedgerCell('refund', -15_000, { count: 2 }),
    buildLedgerCell('refundFee', 149),
    buildLedgerCell('reinstatement', 5000),
    buildLedgerCell('reinstatementFee', -50),
  ];

  expect(sumReversals(cells)).toEqual({ count: 1, grossCents: 10_000, returnedFeeCents: 99 });
});

test.each([
  [30_000, 1197, 399],
  [20_000, 1, 1],
  [0, 0, 0],
])('a gross of %i cents with a fee of %i has a rate of %i bp', (grossCents, feeCents, expected) => {
  expect(computeEffectiveRateBp({ grossCents, feeCents })).toBe(expected);
});

test.each([
  [112, 100, 12],
  [50, 200, -75],
  [100, 0, null],
])('the change to %i from %i is %s percent', (current, previous, expected) => {
  expect(computeChangePercent(current, previous)).toBe(expected);
});
