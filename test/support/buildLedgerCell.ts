import type { EntryKind, LedgerCell } from '@vintem/domain';

/** By default, one PIX entry on 2027-01-10 that moves no available money. */
export function buildLedgerCell(kind: EntryKind, amountCents: number, overrides: Partial<LedgerCell> = {}): LedgerCell {
  return {
    unitId: 'centro',
    period: '2027-01-10',
    deviceId: null,
    method: 'pix',
    kind,
    count: 1,
    amountCents,
    availableDeltaCents: 0,
    reconciledCount: 0,
    reconciledAmountCents: 0,
    ...overrides,
  };
}
