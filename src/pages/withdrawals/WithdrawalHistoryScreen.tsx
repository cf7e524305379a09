import type { Withdrawal } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutHistory } from '@/components/payouts/PayoutHistory';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import { EmptyState, IconButton, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function WithdrawalHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openWithdraw = (): void => navigation.navigate('Withdraw', undefined, { pop: true });

  return (
    <Screen
      title={t('withdrawals.history.title')}
      headerActions={<IconButton icon="add" tone="primary" label={t('withdrawals.title')} onPress={openWithdraw} />}
      isScrollable={false}
    >
      <PayoutHistory
        kind="withdrawal"
        renderRow={renderWithdrawalRow}
        empty={
          <EmptyState
            icon="arrow-up-outline"
            title={t('withdrawals.history.emptyTitle')}
            message={t('withdrawals.history.emptyMessage')}
            action={{ label: t('withdrawals.history.newWithdrawal'), onPress: openWithdraw }}
          />
        }
      />
    </Screen>
  );
}

function renderWithdrawalRow(withdrawal: Withdrawal): ReactElement {
  return <PayoutRow kind="withdrawal" payout={withdrawal} recipient={withdrawal.holderName} />;
}
