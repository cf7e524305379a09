import { getSaoPauloDate, sumBy, type Balance, type ClosingBalance } from '@vintem/domain';

import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getBalancesQuery } from '@/services/balances';
import { createCombinedListener } from '@/services/live/combinedListener';
import type { UnitScope } from '@/services/live/sources';
import { getClosingBalanceQuery } from '@/services/statement';

import { useLiveQuery } from './useLiveQuery';
import { useLiveTarget } from './useLiveTarget';

export interface ScopeBalance {
  availableCents: number;
  /** The live balances in the total. The other units have moved since the date, and count by their closing balance. */
  liveBalances: Balance[];
}

/** The available balance of `scope` at the end of `date`, from at most two documents a unit. */
export function useClosingBalance(scope: UnitScope, date: string): LiveResult<ScopeBalance> {
  const balancesQuery = useLiveQuery(getBalancesQuery(scope));
  const balances = balancesQuery.data ?? [];
  const hasMovedSince = (balance: Balance): boolean => getSaoPauloDate(new Date(balance.movedAt)) > date;

  const sources = balances.filter(hasMovedSince).map(({ id }) => getClosingBalanceQuery(scope.companyId, id, date));
  const closingsQuery = useLiveTarget(sources.length > 0 ? sources : null, createCombinedListener<ClosingBalance>);
  const query = combineQueries({ balancesQuery, ...(sources.length > 0 && { closingsQuery }) });

  const liveBalances = balances.filter((balance) => !hasMovedSince(balance));
  const availableCents =
    sumBy(liveBalances, (balance) => balance.availableCents) +
    sumBy(closingsQuery.data ?? [], (closing) => closing.closingAvailableCents);
  return { ...query, data: query.data && { availableCents, liveBalances } };
}
