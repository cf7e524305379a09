import { formatCents, MAX_DAILY_WITHDRAWALS } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutConfirmationSheet } from '@/components/payouts/PayoutConfirmationSheet';
import { Amount, Banner, DetailCard, DetailRow } from '@/components/ui';
import { useActionCode } from '@/hooks/useActionCode';
import { useCompany } from '@/hooks/useCompany';
import { useOperation } from '@/hooks/useOperation';
import { usePayoutSourceName } from '@/hooks/usePayoutSourceName';
import type { PayoutSender } from '@/hooks/useSendPayout';

import type { PreviewedWithdrawal } from '../hooks/useWithdrawalForm';

interface WithdrawalConfirmationProps {
  withdrawal: PreviewedWithdrawal;
  sender: PayoutSender;
  onClose: () => void;
}

export function WithdrawalConfirmation({ withdrawal, sender, onClose }: WithdrawalConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useCompany();
  const getSourceName = usePayoutSourceName();
  const requestWithdrawal = useOperation('requestWithdrawal');
  const { runWithActionCode, actionCodeSheet } = useActionCode();
  const { request, preview, remainingCents } = withdrawal;
  const { pixKey, amountCents } = request;

  function sendRequest(idempotencyKey: string): Promise<object | null> {
    const send = (actionCode: string | null): Promise<object> =>
      requestWithdrawal.mutateAsync({ ...request, idempotencyKey, actionCode });
    return pixKey === null ? send(null) : runWithActionCode({ kind: 'withdrawToNewKey', pixKey, amountCents }, send);
  }

  return (
    <PayoutConfirmationSheet
      title={t('withdrawals.confirmation.title')}
      amountCents={amountCents}
      sender={sender}
      onConfirm={() =>
        void sender.sendPayout(t('withdrawals.confirmation.reason', { amount: formatCents(amountCents) }), sendRequest)
      }
      onClose={onClose}
      nestedSheet={actionCodeSheet}
    >
      <DetailCard>
        <DetailRow label={t('withdrawals.recipient')} value={preview.holderName} />
        <DetailRow label={t('withdrawals.pixKey')} value={preview.pixKeyDisplay} />
        {units.length > 1 && <DetailRow label={t('withdrawals.payout.source')} value={getSourceName(request.unitId)} />}
        {remainingCents !== null && (
          <DetailRow
            label={t('withdrawals.payout.balanceAfter')}
            value={<Amount cents={remainingCents} weight="medium" />}
          />
        )}
        <DetailRow
          label={t('withdrawals.confirmation.todayCount')}
          value={t('withdrawals.confirmation.countOfLimit', {
            number: preview.todayCount + 1,
            limit: MAX_DAILY_WITHDRAWALS,
          })}
        />
      </DetailCard>
      {preview.requiresActionCode && (
        <Banner tone="info" icon="shield-checkmark-outline" message={t('withdrawals.confirmation.newKey')} />
      )}
    </PayoutConfirmationSheet>
  );
}
