import type { EntryKind } from '@vintem/domain';
import { expect, test } from 'vitest';

import { buildLedgerCell } from '../../../test/support/buildLedgerCell';
import { buildBalanceExplanation } from './balanceExplanation';

const buildMove = (kind: EntryKind, cents: number) => buildLedgerCell(kind, cents, { availableDeltaCents: cents });

test('counts only the settled part of a refund, net of its returned fee', () => {
  const cells = [
    buildLedgerCell('sale', 30_000),
    buildLedgerCell('fee', -1197),
    buildMove('settlement', 9601),
    buildLedgerCell('refund', -30_000, { availableDeltaCents: -10_000 }),
    buildLedgerCell('refundFee', 1197, { availableDeltaCents: 399 }),
    buildMove('bill', -700),
  ];

  expect(buildBalanceExplanation(500, cells)).toEqual({
    openingCents: 500,
    lines: [
      { type: 'settlement', deltaCents: 9601, hasEntries: true },
      { type: 'refund', deltaCents: -9601, hasEntries: true },
      { type: 'withdrawal', deltaCents: 0, hasEntries: false },
      { type: 'bill', deltaCents: -700, hasEntries: true },
    ],
    closingCents: -200,
  });
});

test('a failed withdrawal nets to zero and still has entries', () => {
  const { lines } = buildBalanceExplanation(0, [buildMove('withdrawal', -4000), buildMove('withdrawalReturn', 4000)]);

  expect(lines).toContainEqual({ type: 'withdrawal', deltaCents: 0, hasEntries: true });
});
