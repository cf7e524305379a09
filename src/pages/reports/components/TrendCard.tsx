import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Card, Text } from '@/components/ui';

import type { Report } from '../hooks/useReport';
import { ChangeBadge } from './ChangeBadge';
import { TrendChart } from './TrendChart';

export function TrendCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { range, granularity, revenue, previousRevenue, trend } = report;

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View accessible className="max-w-full">
          <Text variant="caption" tone="secondary">
            {t('reports.total')}
          </Text>
          <Amount cents={revenue.grossCents} size="title" />
        </View>
        <ChangeBadge current={revenue.grossCents} previous={previousRevenue.grossCents} hasSuffix />
      </View>
      {trend.length > 1 && (
        // The key resets the selected bar when the bars change meaning.
        <TrendChart key={`${range.from}/${range.to}/${granularity}`} trend={trend} granularity={granularity} />
      )}
    </Card>
  );
}
