import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceFilterChip } from '@/components/DeviceFilterChip';
import { MethodFilterChip } from '@/components/MethodFilterChip';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import {
  Banner,
  ChipBar,
  FilterChip,
  PeriodChip,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonGroup,
  type PeriodPreset,
} from '@/components/ui';
import { UnitFilterChip } from '@/components/UnitFilterChip';
import { useCompany } from '@/hooks/useCompany';

import { NoResultsState } from './components/NoResultsState';
import { ReportContent } from './components/ReportContent';
import { ReportExportButton } from './components/ReportExportButton';
import { ReversalsSection } from './components/ReversalsSection';
import { useReport, type Report, type ReportFilters } from './hooks/useReport';
import { useReportPeriod } from './hooks/useReportPeriod';
import { granularities, MAX_EXACT_DAY_COUNT } from './reportPlan';
import { hasReversals, type Grouping } from './reportTotals';

const NO_FILTERS: ReportFilters = { method: null, deviceId: null };
const PRESETS: PeriodPreset[] = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'last12Weeks',
  'thisYear',
  'last12Months',
];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { units } = useCompany();
  const { period, plan, granularity, selectPeriod, selectGranularity } = useReportPeriod();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [grouping, setGrouping] = useState<Grouping | null>(null);
  const reportQuery = useReport(plan, granularity, filters);

  const groupings: Grouping[] = units.length > 1 ? ['unitId', 'deviceId'] : ['deviceId'];
  const { data: report } = reportQuery;
  const isExportable = report !== undefined && (report.revenue.saleCount > 0 || hasReversals(report.reversals));
  const hasFilters = filters.method !== null || filters.deviceId !== null;

  function renderReport(loadedReport: Report): ReactElement {
    if (loadedReport.revenue.saleCount > 0) return <ReportContent report={loadedReport} grouping={grouping} />;
    return (
      <>
        <NoResultsState
          icon="stats-chart-outline"
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
          onClearFilters={hasFilters ? () => setFilters(NO_FILTERS) : undefined}
        />
        <ReversalsSection reversals={loadedReport.reversals} />
      </>
    );
  }

  return (
    <Screen
      title={t('reports.title')}
      headerActions={isExportable && <ReportExportButton report={report} filters={filters} grouping={grouping} />}
      onRefresh={reportQuery.refetch}
      toolbar={
        <ChipBar>
          <PeriodChip value={period} onChange={selectPeriod} presets={PRESETS} />
          <FilterChip
            label={t('reports.groupBy')}
            allLabel={t('reports.noGrouping')}
            options={groupings.map((value) => ({ value, label: t(`reports.dimensions.${value}`) }))}
            value={grouping}
            onChange={setGrouping}
          />
          <UnitFilterChip />
          <MethodFilterChip value={filters.method} onChange={(method) => setFilters({ ...filters, method })} />
          <DeviceFilterChip value={filters.deviceId} onChange={(deviceId) => setFilters({ ...filters, deviceId })} />
        </ChipBar>
      }
    >
      <OfflineBanner updatedAt={reportQuery.updatedAt} />
      <SegmentedControl
        options={granularities.map((value) => ({ value, label: t(`reports.granularities.${value}`) }))}
        value={granularity}
        onChange={selectGranularity}
      />
      {plan.periodType === 'month' && typeof period !== 'string' && (
        <Banner message={t('reports.wholeMonths', { dayCount: MAX_EXACT_DAY_COUNT })} />
      )}
      <QueryBoundary query={reportQuery} skeleton={<ReportSkeleton />}>
        {renderReport}
      </QueryBoundary>
    </Screen>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[298px] rounded-card" />
      <Skeleton className="h-[68px] rounded-card" />
      <Skeleton className="h-5 w-52 rounded-full" />
      <Skeleton className="h-56 rounded-card" />
    </SkeletonGroup>
  );
}
