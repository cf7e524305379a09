import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { EmptyState, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { buildRepeatedChargeParams } from '@/lib/repeatedCharge';

import type { ChargeSale } from '../chargeSale';
import { ChargeHeading } from './ChargeHeading';
import { ChargeAction } from './ChargeAction';

export function ExpiredCharge({ sale }: { sale: ChargeSale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCanceled = sale.statusReason === 'canceled';

  return (
    <Screen
      title={t(`charges.titles.${sale.method}`)}
      footer={
        <ChargeAction
          icon="refresh"
          label={t('sales.actions.chargeAgain')}
          onPress={() => navigation.replace('NewCharge', buildRepeatedChargeParams(sale))}
        />
      }
    >
      <OfflineBanner />
      <ChargeHeading sale={sale} />
      <EmptyState
        icon={isCanceled ? 'close-circle-outline' : 'timer-outline'}
        tone="neutral"
        title={isCanceled ? t('charges.expired.canceled') : t('charges.expired.timedOut')}
        message={t('charges.expired.message')}
      />
    </Screen>
  );
}
