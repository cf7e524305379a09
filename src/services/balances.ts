import type { Balance } from '@vintem/domain';

import { buildUnitQuery, type QuerySource, type UnitScope } from './live/sources';

export function getBalancesQuery(scope: UnitScope): QuerySource<Balance> {
  return buildUnitQuery(scope, 'balances');
}
