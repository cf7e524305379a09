import { getMonth, getMonthRange, type DateRange, type LedgerCell, type StatementEntry } from '@vintem/domain';

import { useClosingBalance, type ScopeBalance } from '@/hooks/useClosingBalance';
import { useCompany } from '@/hooks/useCompany';
import { useLedgerCells } from '@/hooks/useLedgerCells';
import { useLiveList, type LiveListResult } from '@/hooks/useLiveList';
import { useToday } from '@/hooks/useNow';
import type { LiveResult } from '@/lib/queryResult';
import { getEntriesQuery, type EntryFilters } from '@/services/statement';

export interface Statement {
  filters: EntryFilters;
  entriesQuery: LiveListResult<StatementEntry>;
  /** The period's totals, before the other filters. */
  cellsQuery: LiveResult<LedgerCell[]>;
  balanceQuery: LiveResult<ScopeBalance>;
}

/**
 * Nothing is dated in the future, so a range that ends today can run to the end of the month. "This month" then reads
 * one summary a unit instead of one a day, and its stored copy still applies tomorrow.
 */
function extendToMonthEnd(range: DateRange, today: string): DateRange {
  return range.to === today ? { from: range.from, to: getMonthRange(getMonth(today)).to } : range;
}

export function useStatement(filters: EntryFilters): Statement {
  const { scope } = useCompany();
  const range = extendToMonthEnd(filters.range, useToday());

  return {
    filters,
    entriesQuery: useLiveList(getEntriesQuery(scope, { ...filters, range })),
    cellsQuery: useLedgerCells(scope, range),
    balanceQuery: useClosingBalance(scope, range.to),
  };
}
