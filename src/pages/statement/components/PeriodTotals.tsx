import { sumBy, sumRevenue, type LedgerCell } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Skeleton, SkeletonGroup, StatRow, type Stat } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatCount } from '@/lib/formatCount';

import { computeSubtotals, filterCells } from '../entryTotals';
import type { Statement } from '../hooks/useStatement';

export function TotalsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[68px] rounded-card" />
    </SkeletonGroup>
  );
}

/** The period's sales or, in a list of another type or by reconciliation, the totals of its rows. */
export function PeriodTotals({ statement: { filters, cellsQuery } }: { statement: Statement }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { type, reconciled } = filters;

  function buildStats(cells: LedgerCell[]): Stat[] {
    if ((type === null || type === 'sale') && reconciled === null) {
      const { grossCents, feeCents, netCents } = sumRevenue(filterCells(cells, { ...filters, type: null }));
      return [
        { label: t('common.gross'), cents: grossCents },
        { label: t('common.fees'), cents: feeCents },
        { label: t('common.net'), cents: netCents, tone: 'positive' },
      ];
    }

    const subtotals = computeSubtotals(cells, filters);
    if (subtotals.length > 1)
      return subtotals.map(({ group, cents }) => ({ label: t(`statement.groups.${group}`), cents }));

    const total = { label: t('statement.totals.total'), cents: subtotals[0]?.cents ?? 0 };
    // Summaries do not count the reversals that moved the available balance apart from the others.
    if (type === 'settledReversal') return [total];
    const entryCount = sumBy(filterCells(cells, filters), (cell) => cell.count);
    return [total, { label: t('statement.totals.count'), value: formatCount(entryCount) }];
  }

  if (cellsQuery.data) {
    return (
      <Card>
        <StatRow stats={buildStats(cellsQuery.data)} />
      </Card>
    );
  }
  if (cellsQuery.error) {
    return <Banner tone="warning" icon="refresh" message={t('statement.totals.failed')} onPress={cellsQuery.refetch} />;
  }
  return isOffline ? null : <TotalsSkeleton />;
}
