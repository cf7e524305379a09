import type { DateRange, SavedBill } from '@vintem/domain';
import { buildUnitQuery, type QuerySource, type UnitScope } from './live/sources';

export function getDueBillsQuery(scope: UnitScope, range: DateRange, limit: number): QuerySource<SavedBill> {
  return buildUnitQuery(scope, 'savedBills', {
    where: [
      ['dueDate', '>=', range.from],
      ['dueDate', '<=', range.to],
    ],
    orderBy: [['dueDate', 'asc']],
    limit,
  });
}
