import type { Receivable } from '@vintem/domain';

import { buildUnitQuery, type QuerySource, type UnitScope } from './live/sources';

export function getNextReceivableQuery(scope: UnitScope): QuerySource<Receivable> {
  return buildUnitQuery(scope, 'receivables', {
    where: [['status', '==', 'scheduled']],
    orderBy: [['dueDate', 'asc']],
    limit: 1,
  });
}
