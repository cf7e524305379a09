// Each query takes an inclusive range of periods: `YYYY-MM-DD` for days, `YYYY-MM` for months.
import type { DateRange, LedgerSummary, PeriodType, ReceivableSummary, SalesSummary } from '@vintem/domain';

import { buildUnitQuery, type Filter, type QuerySource, type UnitScope } from './live/sources';

function getPeriodFilters({ from, to }: DateRange): Filter<{ period: string }>[] {
  return [
    ['period', '>=', from],
    ['period', '<=', to],
  ];
}

export function getSalesSummariesQuery(scope: UnitScope, days: DateRange): QuerySource<SalesSummary> {
  return buildUnitQuery(scope, 'salesSummaries', { where: getPeriodFilters(days) });
}

export function getLedgerSummariesQuery(
  scope: UnitScope,
  periodType: PeriodType,
  periods: DateRange,
): QuerySource<LedgerSummary> {
  return buildUnitQuery(scope, 'ledgerSummaries', {
    where: [['periodType', '==', periodType], ...getPeriodFilters(periods)],
  });
}

export function getReceivableSummariesQuery(scope: UnitScope, months: DateRange): QuerySource<ReceivableSummary> {
  return buildUnitQuery(scope, 'receivableSummaries', { where: getPeriodFilters(months) });
}
