import { listLedgerCells, type LedgerCell, type SalesSummary } from '@vintem/domain';

import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getLedgerSummariesQuery, getSalesSummariesQuery } from '@/services/summaries';

import { useCompany } from './useCompany';
import { useLiveQuery } from './useLiveQuery';

interface DaySummaries {
  salesSummaries: SalesSummary[];
  /** Null for a role that may not see fees. */
  ledgerCells: LedgerCell[] | null;
}

/** The selected units' totals for `date`. */
export function useDaySummaries(date: string): LiveResult<DaySummaries> {
  const { scope, can } = useCompany();
  const range = { from: date, to: date };
  const ledgerSource = can('viewFinances') ? getLedgerSummariesQuery(scope, 'day', range) : null;
  const ledgerQuery = useLiveQuery(ledgerSource);
  const salesQuery = useLiveQuery(getSalesSummariesQuery(scope, range));
  const query = combineQueries({ salesQuery, ...(ledgerSource && { ledgerQuery }) });

  const ledgerCells = ledgerQuery.data ? listLedgerCells(ledgerQuery.data) : null;
  return { ...query, data: query.data && { salesSummaries: query.data.salesQuery, ledgerCells } };
}
