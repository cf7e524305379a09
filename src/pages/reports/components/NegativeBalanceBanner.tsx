import { sumBy, type Balance } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useFormatAmount } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';

interface NegativeBalanceBannerProps {
  /** The current balances of all the member's units, because a negative one limits payouts from the others. */
  balances: Balance[];
  closingCents: number;
}

/** Explains a unit that is negative now, or else a period that ended negative. Otherwise renders nothing. */
export function NegativeBalanceBanner({ balances, closingCents }: NegativeBalanceBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { units } = useCompany();
  const negativeBalances = balances.filter((balance) => balance.availableCents < 0);
  const cause = t('reports.balance.negative.cause');

  if (negativeBalances.length === 0) {
    return closingCents < 0 ? <Banner title={t('reports.balance.negative.pastTitle')} message={cause} /> : null;
  }

  const unitNames = units
    .filter(({ id }) => negativeBalances.some(({ unitId }) => unitId === id))
    .map(({ name }) => name);
  const amount = formatAmount(sumBy(negativeBalances, (balance) => -balance.availableCents));
  return (
    <Banner
      tone="negative"
      title={
        units.length > 1
          ? t('home.balance.negativeUnitsTitle', { units: unitNames.join(', ') })
          : t('reports.balance.negative.title')
      }
      message={`${cause} ${t('reports.balance.negative.remedy', { amount })}`}
    />
  );
}
