import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutResultScreen } from '@/components/payouts/PayoutResultScreen';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { AppRoute } from '@/navigation/types';

export function WithdrawalDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { withdrawalId, origin } = useRoute<AppRoute<'WithdrawalDetail'>>().params;

  return (
    <PayoutResultScreen
      kind="withdrawal"
      payoutId={withdrawalId}
      origin={origin}
      getRows={({ holderName, pixKeyDisplay }) => ({
        details: [
          { label: t('withdrawals.recipient'), value: holderName },
          { label: t('withdrawals.pixKey'), value: pixKeyDisplay },
        ],
        references: [],
      })}
      renderActions={({ status }) => (
        <>
          {status === 'failed' && (
            <Button label={t('withdrawals.withdrawAgain')} onPress={() => navigation.replace('Withdraw')} />
          )}
          <Button
            variant="secondary"
            label={t('withdrawals.history.open')}
            onPress={() => navigation.popTo('WithdrawalHistory')}
          />
        </>
      )}
    />
  );
}
