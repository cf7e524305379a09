import { listLedgerCells, sumRevenue, type Revenue, type SalesSummary } from '@vintem/domain';
import { useEffect } from 'react';

import { useCompany } from '@/hooks/useCompany';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getLedgerSummariesQuery, getSalesSummariesQuery } from '@/services/summaries';
import { storeLastLiveDate, useHomeStore } from '@/store/home';

export interface DaySales {
  date: string;
  summaries: SalesSummary[];
  /** Null for a role that may not see fees. */
  revenue: Revenue | null;
}

/** Today's totals. While offline, those of the last day that was read, which `date` identifies. */
export function useDaySales(): LiveResult<DaySales> {
  const { scope, can } = useCompany();
  const today = useToday();
  const isOffline = useIsOffline();
  const lastLiveDate = useHomeStore((state) => state.lastLiveDate);

  const date = isOffline ? (lastLiveDate ?? today) : today;
  const range = { from: date, to: date };
  const ledgerSource = can('viewFinances') ? getLedgerSummariesQuery(scope, 'day', range) : null;
  const ledgerQuery = useLiveQuery(ledgerSource);
  const salesQuery = useLiveQuery(getSalesSummariesQuery(scope, range));
  const query = combineQueries({ salesQuery, ...(ledgerSource && { ledgerQuery }) });

  useEffect(() => {
    if (query.isLive) storeLastLiveDate(date);
  }, [date, query.isLive]);

  const revenue = ledgerQuery.data ? sumRevenue(listLedgerCells(ledgerQuery.data)) : null;
  return { ...query, data: query.data && { date, summaries: query.data.salesQuery, revenue } };
}
