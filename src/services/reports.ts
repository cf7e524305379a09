import type { SavedBill } from '@vintem/domain';

import { buildUnitQuery, type QuerySource, type UnitScope } from './live/sources';

/** Includes overdue bills. A range filter never matches null, so bills with no due date have their own query. */
export function getBillsDueByQuery(scope: UnitScope, lastDate: string): QuerySource<SavedBill> {
  return buildUnitQuery(scope, 'savedBills', { where: [['dueDate', '<=', lastDate]], orderBy: [['dueDate', 'asc']] });
}

export function getUndatedBillsQuery(scope: UnitScope): QuerySource<SavedBill> {
  return buildUnitQuery(scope, 'savedBills', { where: [['dueDate', '==', null]] });
}
