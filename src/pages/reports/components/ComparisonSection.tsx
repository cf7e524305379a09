import { computeAverageTicketCents, type Revenue } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader, Text, useFormatAmount } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import type { Report } from '../hooks/useReport';
import { ChangeBadge } from './ChangeBadge';

export function ComparisonSection({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { formatRange } = useDateFormat();
  const today = useToday();
  const { revenue, previousRevenue, range, previousRange, periodType } = report;
  const hasPartialMonth = periodType === 'month' && range.to === today;

  const metrics = [
    { title: t('reports.total'), getValue: (totals: Revenue) => totals.grossCents, formatValue: formatAmount },
    { title: t('reports.sales'), getValue: (totals: Revenue) => totals.saleCount, formatValue: String },
    {
      title: t('reports.averageTicket'),
      getValue: (totals: Revenue) => computeAverageTicketCents(totals.grossCents, totals.saleCount),
      formatValue: formatAmount,
    },
  ];

  return (
    <>
      <SectionHeader title={t('reports.comparison.title')} trailing={formatRange(previousRange)} />
      <RowGroup>
        {previousRevenue.saleCount === 0 ? (
          <ListRow title={t('reports.comparison.none')} />
        ) : (
          metrics.map(({ title, getValue, formatValue }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={t('reports.comparison.change', {
                previous: formatValue(getValue(previousRevenue)),
                current: formatValue(getValue(revenue)),
              })}
              trailing={<ChangeBadge current={getValue(revenue)} previous={getValue(previousRevenue)} />}
            />
          ))
        )}
      </RowGroup>
      {hasPartialMonth && previousRevenue.saleCount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('reports.comparison.partialMonth')}
        </Text>
      )}
    </>
  );
}
