import { getMonth, listReceivableCells, sumBy } from '@vintem/domain';

import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { combineQueries, type LiveResult } from '@/lib/queryResult';
import { getNextReceivableQuery } from '@/services/home';
import { getReceivableSummariesQuery } from '@/services/summaries';

interface NextSettlement {
  /** Null when no receivable is scheduled. */
  dueDate: string | null;
  netCents: number;
}

/** The earliest scheduled receivable gives the date, and its month's summaries give that date's total. */
export function useNextSettlement(): LiveResult<NextSettlement> {
  const { scope } = useCompany();
  const receivableQuery = useLiveQuery(getNextReceivableQuery(scope));
  const dueDate = receivableQuery.data?.[0]?.dueDate ?? null;
  const summariesQuery = useLiveQuery(
    dueDate === null ? null : getReceivableSummariesQuery(scope, { from: getMonth(dueDate), to: getMonth(dueDate) }),
  );

  const query = combineQueries({ receivableQuery, ...(dueDate !== null && { summariesQuery }) });
  const cells = listReceivableCells(summariesQuery.data ?? []).filter(
    (cell) => cell.dueDate === dueDate && cell.status === 'scheduled',
  );
  return { ...query, data: query.data && { dueDate, netCents: sumBy(cells, (cell) => cell.netCents) } };
}
