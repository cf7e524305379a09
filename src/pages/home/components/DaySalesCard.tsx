import { computeAverageTicketCents, type Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, StatRow, SummaryCard, type Stat } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';
import { sumApprovedSummaries } from '@/lib/approvedTotals';

import type { DaySales } from '../hooks/useDaySales';
import { HourlyChart } from './HourlyChart';

interface DaySalesCardProps {
  daySales: DaySales;
  deviceId: string | null;
  /** Newest first. */
  latestSales: Sale[];
  isLive: boolean;
}

export function DaySalesCard({ daySales, deviceId, latestSales, isLive }: DaySalesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useDateFormat();
  const { date, summaries, revenue } = daySales;
  const isToday = useToday() === date;

  const { saleCount, grossCents } = sumApprovedSummaries(summaries, { deviceId });
  const lastSale = latestSales.find((sale) => sale.approvedAt !== null && sale.saoPauloDate === date);
  const countStat = { label: t('home.today.saleCount'), value: String(saleCount) };
  const stats: Stat[] = revenue
    ? [
        { label: t('common.net'), cents: revenue.netCents },
        { label: t('common.fees'), cents: revenue.feeCents },
        countStat,
      ]
    : [
        countStat,
        { label: t('reports.averageTicket'), cents: computeAverageTicketCents(grossCents, saleCount) },
        { label: t('home.today.lastSale'), value: lastSale ? formatTime(lastSale.occurredAt) : '–' },
      ];

  return (
    <SummaryCard
      title={isToday ? t('home.today.title') : t('home.today.storedTitle', { date: formatShortDate(date) })}
      liveLabel={isLive ? t('home.today.live') : undefined}
      footer={<StatRow stats={stats} isOnSummary />}
    >
      <View className="flex-row items-end justify-between gap-3">
        <Amount cents={grossCents} size="display" tone="onSummary" />
        <HourlyChart summaries={summaries} deviceId={deviceId} isToday={isToday} />
      </View>
    </SummaryCard>
  );
}
