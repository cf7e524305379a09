import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Banner, Card, IconCircle, ListRow, RowGroup, Text, useFormatAmount } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import { FORECAST_DAY_COUNT, getForecastRange, type CashForecast } from '../cashForecast';
import { ForecastChart } from './ForecastChart';
import { ForecastDays } from './ForecastDays';

interface ForecastProps {
  forecast: CashForecast;
}

export function ForecastContent({ forecast }: ForecastProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortDate } = useDateFormat();
  const { member, units, selectedUnit } = useCompany();
  const lastDate = getForecastRange(useToday()).to;
  const { finalBalanceCents, billsWithoutAmount } = forecast;
  const omitsCompanyBills = member.role === 'owner' && units.length > 1 && selectedUnit !== null;

  return (
    <>
      <ForecastVerdict forecast={forecast} />
      <Card className="gap-2">
        <View accessible>
          <Text variant="caption" tone="secondary">
            {t('reports.forecast.balanceOn', { date: formatShortDate(lastDate) })}
          </Text>
          <Amount cents={finalBalanceCents} size="title" tone={finalBalanceCents < 0 ? 'negative' : 'default'} />
        </View>
        <ForecastChart forecast={forecast} />
      </Card>
      {billsWithoutAmount.length > 0 && (
        <Banner
          tone="warning"
          message={t('reports.forecast.billsWithoutAmount', {
            count: billsWithoutAmount.length,
            payees: [...new Set(billsWithoutAmount.map((bill) => bill.payee))].join(', '),
          })}
          onPress={() => navigation.navigate('Bills', { tab: 'saved' })}
        />
      )}
      <ForecastSources forecast={forecast} />
      <Text variant="caption" tone="secondary">
        {t('reports.forecast.note')}
        {omitsCompanyBills && ` ${t('reports.forecast.companyBillsNote')}`}
      </Text>
      <ForecastDays days={forecast.days} />
    </>
  );
}

/** The chart's text summary. */
function ForecastVerdict({ forecast }: ForecastProps): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { formatShortDate } = useDateFormat();
  const today = useToday();
  const { firstNegativeDay, lowestBalanceCents } = forecast;

  if (firstNegativeDay === null) {
    return (
      <Banner
        tone="positive"
        title={t('reports.forecast.coveredTitle', { dayCount: FORECAST_DAY_COUNT })}
        message={t('reports.forecast.coveredMessage', { amount: formatAmount(lowestBalanceCents) })}
      />
    );
  }
  return (
    <Banner
      tone="negative"
      title={
        firstNegativeDay.date === today
          ? t('reports.forecast.negativeTodayTitle')
          : t('reports.forecast.negativeTitle', { date: formatShortDate(firstNegativeDay.date) })
      }
      message={
        lowestBalanceCents < firstNegativeDay.balanceCents
          ? t('reports.forecast.growingShortfall', {
              amount: formatAmount(-firstNegativeDay.balanceCents),
              maxAmount: formatAmount(-lowestBalanceCents),
            })
          : t('reports.forecast.shortfall', { amount: formatAmount(-lowestBalanceCents) })
      }
    />
  );
}

function ForecastSources({ forecast }: ForecastProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { availableCents, receivableCents, billCents } = forecast;

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle size="small" icon="wallet-outline" />}
        title={t('reports.balance.availableNow')}
        trailing={<Amount cents={availableCents} tone={availableCents < 0 ? 'negative' : 'default'} />}
        hasChevron
        onPress={() => navigation.navigate('BalanceExplanation')}
      />
      <ListRow
        leading={<IconCircle size="small" icon="arrow-down" tone="positive" />}
        title={t('reports.forecast.receivables')}
        trailing={<Amount cents={receivableCents} tone={receivableCents > 0 ? 'positive' : 'default'} hasPlusSign />}
        hasChevron
        onPress={() => navigation.navigate('Receivables', undefined, { pop: true })}
      />
      <ListRow
        leading={<IconCircle size="small" icon="barcode-outline" tone="info" />}
        title={t('reports.forecast.bills')}
        trailing={<Amount cents={-billCents} />}
        hasChevron
        onPress={() => navigation.navigate('Bills', { tab: 'saved' })}
      />
    </RowGroup>
  );
}
