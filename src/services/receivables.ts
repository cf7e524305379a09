import { type DateRange, type Receivable, type ReceivableStatus } from '@vintem/domain';

import { buildUnitQuery, type QuerySource, type UnitScope } from './live/sources';

/** Largest first. */
export function getDayReceivablesQuery(scope: UnitScope, dueDate: string): QuerySource<Receivable> {
  return buildUnitQuery(scope, 'receivables', { where: [['dueDate', '==', dueDate]], orderBy: [['netCents', 'desc']] });
}

/** Scheduled receivables start with the next one due; the others, with the latest. */
export function getReceivablesByStatusQuery(
  scope: UnitScope,
  status: ReceivableStatus,
  dueDates: DateRange | null = null,
): QuerySource<Receivable> {
  return buildUnitQuery(scope, 'receivables', {
    where: [
      ['status', '==', status],
      dueDates !== null && ['dueDate', '>=', dueDates.from],
      dueDates !== null && ['dueDate', '<=', dueDates.to],
    ],
    orderBy: [['dueDate', status === 'scheduled' ? 'asc' : 'desc']],
  });
}
