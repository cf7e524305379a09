import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { EmptyState, Screen } from '@/components/ui';
import { useOperation } from '@/hooks/useOperation';

import type { ChargeSale } from '../chargeSale';
import { CancelChargeButton } from './CancelChargeButton';
import { ChargeHeading } from './ChargeHeading';
import { ChargeAction } from './ChargeAction';

/** The charge is stored, but the provider has not returned its code. */
export function UnissuedCharge({ sale }: { sale: ChargeSale }): ReactElement {
  const { t } = useTranslation();
  const issueCode = useOperation('issueChargeCode');

  return (
    <Screen
      title={t(`charges.titles.${sale.method}`)}
      footer={
        <>
          <ChargeAction
            icon="refresh"
            label={t('charges.unissued.action')}
            error={issueCode.error}
            isLoading={issueCode.isPending}
            onPress={() => issueCode.mutate({ saleId: sale.id })}
          />
          <CancelChargeButton saleId={sale.id} />
        </>
      }
    >
      <OfflineBanner />
      <ChargeHeading sale={sale} />
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title={t('charges.unissued.title')}
        message={t('charges.unissued.message')}
      />
    </Screen>
  );
}
