import { countCalendarDays } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NegativeBalanceBanner } from '@/components/NegativeBalanceBanner';
import { useFormatAmount } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { getBalancesQuery } from '@/services/balances';

import { buildBalanceOverview, type BalanceOverview } from '../balanceOverview';
import { useNextSettlement } from '../hooks/useNextSettlement';
import { AmountTile } from './AmountTile';

export function BalanceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatAmount = useFormatAmount();
  const { company, memberScope, selectedUnit } = useCompany();
  const balancesQuery = useLiveQuery(getBalancesQuery(memberScope));
  const overview = balancesQuery.data && buildBalanceOverview(balancesQuery.data, selectedUnit?.id ?? null);
  const openExplanation = (): void => navigation.navigate('BalanceExplanation');

  function getCaption({ availableCents, spendableCents }: BalanceOverview): string {
    if (availableCents < 0) return t('home.balance.negative');
    if (company.status !== 'active') return t('home.balance.blocked');
    if (spendableCents < availableCents) return t('home.balance.capped', { amount: formatAmount(spendableCents) });
    return t('home.balance.withdrawable');
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <AmountTile
          title={t('home.balance.title')}
          content={
            overview && {
              cents: overview.availableCents,
              tone: overview.availableCents < 0 ? 'negative' : 'default',
              caption: getCaption(overview),
            }
          }
          hasError={balancesQuery.error !== null}
          onPress={openExplanation}
        />
        <NextSettlementTile />
      </View>
      <NegativeBalanceBanner balances={balancesQuery.data ?? []} onPress={openExplanation} />
    </>
  );
}

function NextSettlementTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRelativeDay, formatShortDate, formatShortWeekday } = useDateFormat();
  const today = useToday();
  const { data: settlement, error } = useNextSettlement();
  const dueDate = settlement?.dueDate ?? null;

  function getCaption(): string {
    if (dueDate === null) return t('home.nextReceivable.none');
    const dayCount = countCalendarDays(today, dueDate);
    if (dayCount < 0) return t('home.nextReceivable.overdue');
    return `${dayCount <= 1 ? formatRelativeDay(dueDate) : formatShortWeekday(dueDate)}, ${formatShortDate(dueDate)}`;
  }

  return (
    <AmountTile
      title={t('home.nextReceivable.title')}
      content={
        settlement && { cents: settlement.netCents, tone: dueDate ? 'positive' : 'default', caption: getCaption() }
      }
      hasError={error !== null}
      onPress={() => navigation.navigate('Receivables', dueDate === null ? undefined : { date: dueDate })}
    />
  );
}
