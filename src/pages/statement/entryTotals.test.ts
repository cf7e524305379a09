import { entryKinds, type LedgerCell } from '@vintem/domain';
import { expect, test } from 'vitest';

import { REVERSAL_KIND_RANGE } from '@/services/statement';

import { computeSubtotals, REVERSAL_KINDS } from './entryTotals';

const NO_CRITERIA = { type: null, method: null, deviceId: null, reconciled: null };

function buildCell(overrides: Partial<LedgerCell>): LedgerCell {
  const totals = { count: 1, amountCents: 0, availableDeltaCents: 0, reconciledCount: 0, reconciledAmountCents: 0 };
  return { unitId: 'unit-1', period: '2027-01', deviceId: null, method: 'pix', kind: 'sale', ...totals, ...overrides };
}

const cells = [
  buildCell({ count: 2, amountCents: 10_000, reconciledCount: 1, reconciledAmountCents: 4000 }),
  buildCell({ amountCents: 30_000, method: 'credit', deviceId: 'device-1' }),
  buildCell({ kind: 'fee', amountCents: -1197, method: 'credit', deviceId: 'device-1' }),
  buildCell({ kind: 'refund', amountCents: -30_000, availableDeltaCents: -10_000, method: 'credit' }),
  buildCell({ kind: 'refundFee', amountCents: 1197, availableDeltaCents: 399, method: 'credit' }),
  buildCell({ kind: 'settlement', amountCents: 9601, availableDeltaCents: 9601, method: 'credit' }),
  buildCell({ kind: 'withdrawal', amountCents: -5000, availableDeltaCents: -5000, method: null }),
  buildCell({ kind: 'withdrawalReturn', amountCents: 2000, availableDeltaCents: 2000, method: null }),
];

test.each([
  [{ type: 'withdrawal' }, -3000],
  [{ type: 'refund' }, -30_000],
  [{ type: 'settledReversal' }, -9601],
  [{ method: 'pix' }, 10_000],
  [{ deviceId: 'device-1' }, 28_803],
  [{ reconciled: true }, 4000],
  [{ type: 'sale', reconciled: false }, 36_000],
] as const)('sums the cells that match %j', (criteria, expectedCents) => {
  expect(computeSubtotals(cells, { ...NO_CRITERIA, ...criteria })).toMatchObject([{ cents: expectedCents }]);
});

test('keeps sales, settlements and payouts in separate subtotals', () => {
  expect(computeSubtotals(cells, { ...NO_CRITERIA, reconciled: false })).toEqual([
    { group: 'sales', cents: 6000 },
    { group: 'settlements', cents: 9601 },
    { group: 'payouts', cents: -3000 },
  ]);
});

test('the query range of kinds holds exactly the reversal kinds', () => {
  const { from, to } = REVERSAL_KIND_RANGE;

  expect(entryKinds.filter((kind) => kind >= from && kind <= to)).toEqual(REVERSAL_KINDS);
});
