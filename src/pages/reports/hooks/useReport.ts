import {
  getMonth,
  listLedgerCells,
  sumRevenue,
  type LedgerCell,
  type PaymentMethod,
  type Revenue,
} from '@vintem/domain';

import { useCompany } from '@/hooks/useCompany';
import { useLedgerCells } from '@/hooks/useLedgerCells';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getLedgerSummariesQuery } from '@/services/summaries';

import { listBuckets, type Granularity, type ReportPlan } from '../reportPlan';
import { listTrendPoints, sumReversals, type Reversals, type TrendPoint } from '../reportTotals';

export interface ReportFilters {
  method: PaymentMethod | null;
  deviceId: string | null;
}

export interface Report extends ReportPlan {
  granularity: Granularity;
  /** The cells of `range` that match the filters. */
  cells: LedgerCell[];
  revenue: Revenue;
  previousRevenue: Revenue;
  reversals: Reversals;
  trend: TrendPoint[];
}

export function useReport(plan: ReportPlan, granularity: Granularity, filters: ReportFilters): LiveResult<Report> {
  const { scope } = useCompany();
  const { range, previousRange, periodType } = plan;
  const periods = periodType === 'day' ? range : { from: getMonth(range.from), to: getMonth(range.to) };
  const query = combineQueries({
    summaries: useLiveQuery(getLedgerSummariesQuery(scope, periodType, periods)),
    previousCells: useLedgerCells(scope, previousRange),
  });
  if (query.data === undefined) return { ...query, data: undefined };

  const isIncluded = ({ method, deviceId }: LedgerCell): boolean =>
    (filters.method === null || method === filters.method) &&
    (filters.deviceId === null || deviceId === filters.deviceId);
  const cells = listLedgerCells(query.data.summaries).filter(isIncluded);
  return {
    ...query,
    data: {
      ...plan,
      granularity,
      cells,
      revenue: sumRevenue(cells),
      previousRevenue: sumRevenue(query.data.previousCells.filter(isIncluded)),
      reversals: sumReversals(cells),
      trend: listTrendPoints(cells, listBuckets(range, granularity)),
    },
  };
}
