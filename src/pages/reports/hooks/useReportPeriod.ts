import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolvePeriod, type Period, type PeriodPreset } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { showToast } from '@/store/toast';

import { buildReportPlan, resolveGranularity, type Granularity, type ReportPlan } from '../reportPlan';

const PRESET_BY_GRANULARITY: Record<Granularity, PeriodPreset> = {
  day: 'last30Days',
  week: 'last12Weeks',
  month: 'last12Months',
};

interface ReportPeriod {
  /** A custom range appears as the dates that the report covers. */
  period: Period;
  plan: ReportPlan;
  granularity: Granularity;
  selectPeriod(period: Period): void;
  /** Also changes the period, and says so, if it is too short or too long for `granularity`. */
  selectGranularity(granularity: Granularity): void;
}

export function useReportPeriod(): ReportPeriod {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('last7Days');
  const [preferredGranularity, setPreferredGranularity] = useState<Granularity>('day');
  const plan = buildReportPlan(resolvePeriod(period, today), today);

  function selectGranularity(granularity: Granularity): void {
    setPreferredGranularity(granularity);
    if (resolveGranularity(plan.range, granularity) === granularity) return;
    setPeriod(PRESET_BY_GRANULARITY[granularity]);
    showToast(t(`reports.periodAdjusted.${granularity}`));
  }

  return {
    period: typeof period === 'string' ? period : plan.range,
    plan,
    granularity: resolveGranularity(plan.range, preferredGranularity),
    selectPeriod: setPeriod,
    selectGranularity,
  };
}
