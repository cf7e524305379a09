import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { PayoutFailure, PayoutSender } from '@/hooks/useSendPayout';
import { usePlatform } from '@/platform/PlatformContext';

import { CompanyStatusBanner } from '../CompanyStatusBanner';
import { Banner } from '../ui';
import { WriteButton } from '../WriteButton';

interface ConfirmPayoutButtonProps {
  sender: PayoutSender;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Names the identity check that follows, below the reason why the last attempt ended. */
export function ConfirmPayoutButton({ sender, onPress, isDisabled }: ConfirmPayoutButtonProps): ReactElement {
  const { t } = useTranslation();
  const { company } = useCompany();
  const { deviceAuthentication } = usePlatform();
  const { data: method } = useQuery({
    queryKey: ['deviceAuthenticationMethod'],
    queryFn: () => deviceAuthentication.getMethod(),
  });

  if (company.status !== 'active') return <CompanyStatusBanner />;
  return (
    <>
      {sender.failure && <PayoutFailureBanner {...sender.failure} />}
      <WriteButton
        icon={method === 'biometrics' ? 'finger-print' : 'lock-closed-outline'}
        label={method ? t(`withdrawals.payout.confirmWith.${method}`) : t('common.actions.confirm')}
        isLoading={sender.isSending}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </>
  );
}

function PayoutFailureBanner({ error, isResultUnknown }: PayoutFailure): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (!isResultUnknown) return <Banner tone="negative" message={getErrorMessage(error)} />;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('withdrawals.payout.unknownResult.title')}
      message={t('withdrawals.payout.unknownResult.message')}
    />
  );
}
