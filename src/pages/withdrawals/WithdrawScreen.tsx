import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { AmountKeypad, Screen, TextLink } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useSendPayout } from '@/hooks/useSendPayout';
import { getPayoutResultRoute } from '@/lib/payoutResultRoute';

import { DestinationCard } from './components/DestinationCard';
import { WithdrawalAmount } from './components/WithdrawalAmount';
import { WithdrawalConfirmation } from './components/WithdrawalConfirmation';
import { useWithdrawalForm } from './hooks/useWithdrawalForm';

export function WithdrawScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const form = useWithdrawalForm();
  const sender = useSendPayout('withdrawal', (payout) =>
    navigation.replace(...getPayoutResultRoute('withdrawal', payout)),
  );
  const discardSheet = useDiscardConfirmation(form.destination !== null);

  return (
    <Screen
      background="surface"
      title={t('withdrawals.title')}
      headerActions={
        <TextLink label={t('withdrawals.historyLink')} onPress={() => navigation.navigate('WithdrawalHistory')} />
      }
      footer={
        company.status === 'active' ? (
          <WriteButton
            label={t('common.actions.continue')}
            isDisabled={form.amountCents === 0}
            isLoading={form.isPreviewing}
            onPress={form.requestPreview}
          />
        ) : (
          <CompanyStatusBanner />
        )
      }
    >
      <OfflineBanner updatedAt={form.source.updatedAt} />
      <WithdrawalAmount form={form} />
      <DestinationCard destination={form.destination} onChange={form.setDestination} />
      <AmountKeypad cents={form.amountCents} onChange={form.setAmountCents} />
      {form.previewedWithdrawal && (
        <WithdrawalConfirmation withdrawal={form.previewedWithdrawal} sender={sender} onClose={form.closePreview} />
      )}
      {discardSheet}
    </Screen>
  );
}
