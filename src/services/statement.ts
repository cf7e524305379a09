import type { ClosingBalance, DateRange, EntryType, PaymentMethod, StatementEntry } from '@vintem/domain';

import { buildDayFilters } from './dayFilters';
import { buildDocument, buildUnitQuery, type DocumentSource, type QuerySource, type UnitScope } from './live/sources';

/**
 * The four kinds that reverse or reinstate a sale sort next to each other. A range selects them with no disjunction,
 * whereas `in` would exceed Firestore's limit of 30 for a manager of 8 units.
 */
export const REVERSAL_KIND_RANGE = { from: 'refund', to: 'reinstatementFee' } as const;

export interface EntryFilters {
  range: DateRange;
  /** `settledReversal` selects what reversals, with their fees, took from the available balance or returned to it. */
  type: EntryType | 'settledReversal' | null;
  method: PaymentMethod | null;
  deviceId: string | null;
  reconciled: boolean | null;
}

/** Newest first. */
export function getEntriesQuery(scope: UnitScope, filters: EntryFilters): QuerySource<StatementEntry> {
  const { range, type, method, deviceId, reconciled } = filters;
  const isSettledReversal = type === 'settledReversal';

  return buildUnitQuery(scope, 'statementEntries', {
    where: [
      type !== null && !isSettledReversal && ['type', '==', type],
      method !== null && ['method', '==', method],
      deviceId !== null && ['deviceId', '==', deviceId],
      reconciled !== null && ['reconciled', '==', reconciled],
      ...buildDayFilters('occurredAt', range),
      isSettledReversal && ['kind', '>=', REVERSAL_KIND_RANGE.from],
      isSettledReversal && ['kind', '<=', REVERSAL_KIND_RANGE.to],
      isSettledReversal && ['availableDeltaCents', '!=', 0],
    ],
    orderBy: isSettledReversal
      ? [
          ['occurredAt', 'desc'],
          ['kind', 'asc'],
        ]
      : [['occurredAt', 'desc']],
  });
}

export function getEntryDocument({ companyId, id }: StatementEntry): DocumentSource<StatementEntry> {
  return buildDocument(companyId, 'statementEntries', id);
}

/** The unit's last closing balance on or before `date`: one document, or none. */
export function getClosingBalanceQuery(companyId: string, unitId: string, date: string): QuerySource<ClosingBalance> {
  return buildUnitQuery({ companyId, unitIds: [unitId] }, 'closingBalances', {
    where: [['date', '<=', date]],
    orderBy: [['date', 'desc']],
    limit: 1,
  });
}
