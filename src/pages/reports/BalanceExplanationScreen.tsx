import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NegativeBalanceBanner } from '@/components/NegativeBalanceBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import {
  Amount,
  Banner,
  ChipBar,
  ListSkeleton,
  PeriodChip,
  resolvePeriod,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  SummaryCard,
  type Period,
} from '@/components/ui';
import { UnitFilterChip } from '@/components/UnitFilterChip';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import { BalanceLines } from './components/BalanceLines';
import { UnitBalances } from './components/UnitBalances';
import { useBalanceExplanation } from './hooks/useBalanceExplanation';

export function BalanceExplanationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortDate } = useDateFormat();
  const { selectedUnit } = useCompany();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('thisMonth');
  const range = resolvePeriod(period, today);
  const explanationQuery = useBalanceExplanation(range);

  const summaryTitle =
    range.to >= today
      ? t('reports.balance.availableNow')
      : t('reports.balance.availableOn', { date: formatShortDate(range.to) });

  return (
    <Screen
      title={t('reports.balance.title')}
      onRefresh={explanationQuery.refetch}
      toolbar={
        <ChipBar>
          <PeriodChip value={period} onChange={setPeriod} />
          <UnitFilterChip />
        </ChipBar>
      }
    >
      <OfflineBanner updatedAt={explanationQuery.updatedAt} />
      <QueryBoundary query={explanationQuery} skeleton={<BalanceSkeleton />}>
        {({ explanation, balances }) => (
          <>
            <SummaryCard title={summaryTitle}>
              <Amount cents={explanation.closingCents} size="display" tone="onSummary" />
            </SummaryCard>
            <NegativeBalanceBanner balances={balances} />
            {explanation.closingCents < 0 && balances.every((balance) => balance.availableCents >= 0) && (
              <Banner
                title={t('reports.balance.pastNegative.title')}
                message={t('reports.balance.pastNegative.cause')}
              />
            )}
            <SectionHeader title={t('reports.balance.linesTitle')} />
            <BalanceLines explanation={explanation} range={range} />
            {selectedUnit === null && <UnitBalances balances={balances} />}
            <Banner
              icon="calendar-outline"
              message={t('reports.balance.receivablesNote')}
              onPress={() => navigation.navigate('Receivables')}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function BalanceSkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup>
        <Skeleton className="h-[106px] rounded-summary" />
      </SkeletonGroup>
      <ListSkeleton hasHeader />
    </>
  );
}
