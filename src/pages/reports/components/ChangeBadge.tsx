import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

import { computeChangePercent } from '../reportTotals';

interface ChangeBadgeProps {
  current: number;
  previous: number;
  /** Adds "vs. previous", where no heading says so. */
  hasSuffix?: boolean;
}

/** Renders nothing when `previous` is zero. */
export function ChangeBadge({ current, previous, hasSuffix = false }: ChangeBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const percent = computeChangePercent(current, previous);
  if (percent === null) return null;

  const getLabel = (sign: string): string => {
    const change = `${sign}${Math.abs(percent)}%`;
    return hasSuffix ? t('reports.comparison.badge', { change }) : change;
  };
  if (percent > 0) return <Badge tone="positive" icon="trending-up" label={getLabel('+')} />;
  if (percent < 0) return <Badge tone="warning" icon="trending-down" label={getLabel('−')} />;
  return <Badge label={getLabel('')} />;
}
