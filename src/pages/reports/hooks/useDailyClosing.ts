import { listLedgerCells, listSalesCells } from '@vintem/domain';

import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getLedgerSummariesQuery, getSalesSummariesQuery } from '@/services/summaries';

import { buildDailyClosing, type DailyClosing } from '../dailyClosing';

export function useDailyClosing(date: string, deviceId: string | null): LiveResult<DailyClosing> {
  const { scope, can } = useCompany();
  const range = { from: date, to: date };
  const ledgerSource = can('viewFinances') ? getLedgerSummariesQuery(scope, 'day', range) : null;
  const ledgerQuery = useLiveQuery(ledgerSource);
  const salesQuery = useLiveQuery(getSalesSummariesQuery(scope, range));
  const query = combineQueries({ salesQuery, ...(ledgerSource && { ledgerQuery }) });

  const cells = query.data && {
    salesCells: listSalesCells(query.data.salesQuery),
    ledgerCells: ledgerQuery.data ? listLedgerCells(ledgerQuery.data) : null,
  };
  return { ...query, data: cells && buildDailyClosing(cells, deviceId) };
}
