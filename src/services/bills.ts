import type { SavedBill } from '@vintem/domain';

import { buildUnitQuery, type QuerySource, type UnitScope } from './live/sources';

/** Earliest due date first, after the bills that have none. */
export function getSavedBillsQuery(scope: UnitScope): QuerySource<SavedBill> {
  return buildUnitQuery(scope, 'savedBills', { orderBy: [['dueDate', 'asc']] });
}
