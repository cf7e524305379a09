import { listLedgerCells, type DateRange, type LedgerCell } from '@vintem/domain';
import { useMemo } from 'react';

import { planSummaries, subtractDayCells } from '@/lib/ledgerRange';
import { combineQueries, type LiveResult } from '@/lib/queryResult';
import type { UnitScope } from '@/services/live/sources';
import { getLedgerSummariesQuery } from '@/services/summaries';

import { useLiveQuery } from './useLiveQuery';

/** The ledger's totals over `range`, from the fewest documents. A cell's `period` can be a month that it covers in part. */
export function useLedgerCells(scope: UnitScope, range: DateRange): LiveResult<LedgerCell[]> {
  const { months, dayRanges } = planSummaries(range);
  const [leadingDays, trailingDays] = dayRanges;

  const monthQuery = useLiveQuery(months && getLedgerSummariesQuery(scope, 'month', months));
  const leadingQuery = useLiveQuery(leadingDays ? getLedgerSummariesQuery(scope, 'day', leadingDays) : null);
  const trailingQuery = useLiveQuery(trailingDays ? getLedgerSummariesQuery(scope, 'day', trailingDays) : null);

  const combinedQuery = combineQueries({
    ...(months && { monthQuery }),
    ...(leadingDays && { leadingQuery }),
    ...(trailingDays && { trailingQuery }),
  });
  const { from, to } = range;
  const cells = useMemo(() => {
    const dayCells = listLedgerCells([...(leadingQuery.data ?? []), ...(trailingQuery.data ?? [])]);
    const isInRange = ({ period }: LedgerCell): boolean => period >= from && period <= to;
    const excludedCells = dayCells.filter((cell) => !isInRange(cell));
    return [...subtractDayCells(listLedgerCells(monthQuery.data ?? []), excludedCells), ...dayCells.filter(isInRange)];
  }, [from, to, monthQuery.data, leadingQuery.data, trailingQuery.data]);
  return { ...combinedQuery, data: combinedQuery.data && cells };
}
