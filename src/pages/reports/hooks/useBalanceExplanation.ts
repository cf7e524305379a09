import { addCalendarDays, type Balance, type DateRange } from '@vintem/domain';

import { useClosingBalance } from '@/hooks/useClosingBalance';
import { useCompany } from '@/hooks/useCompany';
import { useLedgerCells } from '@/hooks/useLedgerCells';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getBalancesQuery } from '@/services/balances';

import { buildBalanceExplanation, type BalanceExplanation } from '../balanceExplanation';

interface ExplainedBalance {
  explanation: BalanceExplanation;
  /** The current balances of all the member's units, whatever is selected. */
  balances: Balance[];
}

export function useBalanceExplanation(range: DateRange): LiveResult<ExplainedBalance> {
  const { scope, memberScope } = useCompany();
  const { data, ...query } = combineQueries({
    opening: useClosingBalance(scope, addCalendarDays(range.from, -1)),
    cells: useLedgerCells(scope, range),
    balances: useLiveQuery(getBalancesQuery(memberScope)),
  });
  return {
    ...query,
    data: data && {
      explanation: buildBalanceExplanation(data.opening.availableCents, data.cells),
      balances: data.balances,
    },
  };
}
