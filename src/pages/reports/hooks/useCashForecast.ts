import { addCalendarMonths, getMonth, listReceivableCells, sumBy } from '@vintem/domain';

import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getBalancesQuery } from '@/services/balances';
import { getBillsDueByQuery, getUndatedBillsQuery } from '@/services/reports';
import { getReceivableSummariesQuery } from '@/services/summaries';

import { buildCashForecast, getForecastRange, type CashForecast } from '../cashForecast';

export function useCashForecast(): LiveResult<CashForecast> {
  const { scope } = useCompany();
  const today = useToday();
  const lastDate = getForecastRange(today).to;
  // The previous month covers a settlement that is running late.
  const months = { from: addCalendarMonths(getMonth(today), -1), to: getMonth(lastDate) };

  const { data, ...query } = combineQueries({
    balances: useLiveQuery(getBalancesQuery(scope)),
    summaries: useLiveQuery(getReceivableSummariesQuery(scope, months)),
    datedBills: useLiveQuery(getBillsDueByQuery(scope, lastDate)),
    undatedBills: useLiveQuery(getUndatedBillsQuery(scope)),
  });
  return {
    ...query,
    data:
      data &&
      buildCashForecast({
        today,
        availableCents: sumBy(data.balances, (balance) => balance.availableCents),
        receivableCells: listReceivableCells(data.summaries),
        bills: [...data.datedBills, ...data.undatedBills],
      }),
  };
}
