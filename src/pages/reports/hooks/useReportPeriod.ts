import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolvePeriod, type Period, type PeriodPreset } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { showToast } from '@/store/toast';

import { buildReportPlan, resolveGranularity, type Granularity, type ReportPlan } from '../reportPlan';

const PRESET_BY_GRANULARITY: Record<Granularity, PeriodPreset> = {
  day: 'last7Days',
  week: 'last12Weeks',
  month: 'last12Months',
};

interface ReportPeriod {
  /** A custom range appears as the dates that the report covers. */
  period: Period;
  plan: ReportPlan;
  granularity: Granularity;
  selectPeriod(period: Period): void;
  /** Replaces a chosen period, and says so, if it is too short or too long for `granularity`. */
  selectGranularity(granularity: Granularity): void;
}

export function useReportPeriod(): ReportPeriod {
  const { t } = useTranslation();
  const today = useToday();
  // Until the user chooses a period, it follows the granularity.
  const [chosenPeriod, setChosenPeriod] = useState<Period | null>(null);
  const [preferredGranularity, setPreferredGranularity] = useState<Granularity>('day');
  const period = chosenPeriod ?? PRESET_BY_GRANULARITY[preferredGranularity];
  const plan = buildReportPlan(resolvePeriod(period, today), today);

  function selectGranularity(granularity: Granularity): void {
    setPreferredGranularity(granularity);
    if (chosenPeriod === null || resolveGranularity(plan.range, granularity) === granularity) return;
    setChosenPeriod(null);
    showToast(t(`reports.periodAdjusted.${granularity}`));
  }

  return {
    period: typeof period === 'string' ? period : plan.range,
    plan,
    granularity: resolveGranularity(plan.range, preferredGranularity),
    selectPeriod: setChosenPeriod,
    selectGranularity,
  };
}
