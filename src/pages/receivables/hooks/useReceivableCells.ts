import { listReceivableCells, type DateRange, type ReceivableCell } from '@vintem/domain';

import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { LiveResult } from '@/lib/queryResult';
import { getReceivableSummariesQuery } from '@/services/summaries';

/** Reads the selected units' summaries for a range of months. A null range reads nothing. */
export function useReceivableCells(months: DateRange | null): LiveResult<ReceivableCell[]> {
  const { scope } = useCompany();
  const summariesQuery = useLiveQuery(months && getReceivableSummariesQuery(scope, months));
  return { ...summariesQuery, data: summariesQuery.data && listReceivableCells(summariesQuery.data) };
}
