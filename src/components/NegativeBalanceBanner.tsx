import { sumBy, type Balance } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useFormatAmount } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useUnitNames } from '@/hooks/useUnitNames';

interface NegativeBalanceBannerProps {
  /** The balances of all the member's units, because a negative one limits payouts from the others. */
  balances: Balance[];
  onPress?: () => void;
}

/** Renders nothing unless a unit is negative. */
export function NegativeBalanceBanner({ balances, onPress }: NegativeBalanceBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const getUnitNames = useUnitNames();
  const { units } = useCompany();
  const negativeBalances = balances.filter((balance) => balance.availableCents < 0);

  if (negativeBalances.length === 0) return null;
  const unitNames = getUnitNames(negativeBalances.map((balance) => balance.unitId));
  const deficitCents = sumBy(negativeBalances, (balance) => -balance.availableCents);
  return (
    <Banner
      tone="negative"
      title={
        units.length > 1 ? t('home.balance.negativeUnitsTitle', { units: unitNames }) : t('home.balance.negativeTitle')
      }
      message={t('home.balance.negativeMessage', { amount: formatAmount(deficitCents) })}
      onPress={onPress}
    />
  );
}
