import { sumRevenue, type Revenue, type SalesSummary } from '@vintem/domain';
import { useEffect } from 'react';

import { useDaySummaries } from '@/hooks/useDaySummaries';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToday } from '@/hooks/useNow';
import type { LiveResult } from '@/lib/queryResult';
import { storeLastLiveDate, useHomeStore } from '@/store/home';

export interface DaySales {
  date: string;
  summaries: SalesSummary[];
  /** Null for a role that may not see fees. */
  revenue: Revenue | null;
}

/** Today's totals. While offline, those of the last day that was read, which `date` identifies. */
export function useDaySales(): LiveResult<DaySales> {
  const today = useToday();
  const isOffline = useIsOffline();
  const lastLiveDate = useHomeStore((state) => state.lastLiveDate);

  const date = isOffline ? (lastLiveDate ?? today) : today;
  const { data, ...query } = useDaySummaries(date);

  useEffect(() => {
    if (query.isLive) storeLastLiveDate(date);
  }, [date, query.isLive]);

  const revenue = data?.ledgerCells ? sumRevenue(data.ledgerCells) : null;
  return { ...query, data: data && { date, summaries: data.salesSummaries, revenue } };
}
