import { computeAverageTicketCents, formatRateBp } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Card, DetailCard, DetailRow, SectionHeader, StatRow } from '@/components/ui';

import type { Report } from '../hooks/useReport';
import { computeEffectiveRateBp, type Grouping } from '../reportTotals';
import { ComparisonSection } from './ComparisonSection';
import { ReversalsSection } from './ReversalsSection';
import { ShareSection } from './ShareSection';
import { TrendCard } from './TrendCard';

interface ReportContentProps {
  report: Report;
  grouping: Grouping | null;
}

export function ReportContent({ report, grouping }: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const { cells, revenue, reversals } = report;
  const { saleCount, grossCents, feeCents, netCents } = revenue;

  return (
    <>
      <TrendCard report={report} />
      <Card>
        <StatRow
          stats={[
            { label: t('reports.averageTicket'), cents: computeAverageTicketCents(grossCents, saleCount) },
            { label: t('reports.sales'), value: String(saleCount) },
            { label: t('reports.effectiveRate'), value: formatRateBp(computeEffectiveRateBp(revenue)) },
          ]}
        />
      </Card>
      {grouping && <ShareSection cells={cells} dimension={grouping} />}
      <ShareSection cells={cells} dimension="method" />
      <SectionHeader title={t('reports.netTitle')} />
      <DetailCard>
        <DetailRow label={t('common.gross')} value={<Amount cents={grossCents} />} />
        <DetailRow label={t('common.fees')} value={<Amount cents={-feeCents} />} />
        <DetailRow variant="total" label={t('common.net')} value={<Amount cents={netCents} tone="positive" />} />
      </DetailCard>
      <ReversalsSection reversals={reversals} />
      <ComparisonSection report={report} />
    </>
  );
}
