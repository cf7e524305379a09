import { listLedgerCells, splitRangeByMonth, type DateRange, type LedgerCell } from '@vintem/domain';
import { useMemo } from 'react';

import { combineQueries, type LiveResult } from '@/lib/queryResult';
import type { UnitScope } from '@/services/live/sources';
import { getLedgerSummariesQuery } from '@/services/summaries';

import { useLiveQuery } from './useLiveQuery';

/** The ledger's totals over `range`, from the fewest documents: months where they fit whole, days at the edges. */
export function useLedgerCells(scope: UnitScope, range: DateRange): LiveResult<LedgerCell[]> {
  const { months, dayRanges } = splitRangeByMonth(range);
  const [firstMonth, lastMonth] = [months[0], months[months.length - 1]];
  const [leadingDays, trailingDays] = dayRanges;

  const monthSource =
    firstMonth && lastMonth ? getLedgerSummariesQuery(scope, 'month', { from: firstMonth, to: lastMonth }) : null;
  const monthQuery = useLiveQuery(monthSource);
  const leadingQuery = useLiveQuery(leadingDays ? getLedgerSummariesQuery(scope, 'day', leadingDays) : null);
  const trailingQuery = useLiveQuery(trailingDays ? getLedgerSummariesQuery(scope, 'day', trailingDays) : null);

  const combinedQuery = combineQueries({
    ...(monthSource && { monthQuery }),
    ...(leadingDays && { leadingQuery }),
    ...(trailingDays && { trailingQuery }),
  });
  const cells = useMemo(
    () => listLedgerCells([...(monthQuery.data ?? []), ...(leadingQuery.data ?? []), ...(trailingQuery.data ?? [])]),
    [monthQuery.data, leadingQuery.data, trailingQuery.data],
  );
  return { ...combinedQuery, data: combinedQuery.data && cells };
}
