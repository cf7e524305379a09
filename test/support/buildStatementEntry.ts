import { ENTRY_TYPE_BY_KIND, type StatementEntry } from '@vintem/domain';

/** By default, the settlement of R$ 96,01 on 2027-01-11 at 14:26. */
export function buildStatementEntry(overrides: Partial<StatementEntry> = {}): StatementEntry {
  const { kind = 'settlement', amountCents = 9601, occurredAt = '2027-01-11T17:26:00.000Z' } = overrides;
  return {
    id: 'entry-1',
    companyId: 'company-1',
    unitId: 'unit-1',
    deviceId: null,
    method: 'credit',
    type: ENTRY_TYPE_BY_KIND[kind],
    kind,
    amountCents,
    receivableDeltaCents: 0,
    availableDeltaCents: amountCents,
    refId: 'sale-1',
    details: {},
    occurredAt,
    saoPauloDate: occurredAt.slice(0, 10),
    reconciled: false,
    reconciledBy: null,
    reconciledAt: null,
    ...overrides,
  };
}
