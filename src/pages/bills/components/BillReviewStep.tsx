import type { Bill } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { AvailableBalanceText } from '@/components/payouts/AvailableBalanceText';
import { ConfirmPayoutButton } from '@/components/payouts/ConfirmPayoutButton';
import { PayoutSourceChip } from '@/components/payouts/PayoutSourceChip';
import { Amount, Banner, Button, FormTextField, IconCircle, Screen, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePayoutSource } from '@/hooks/usePayoutSource';
import type { PayoutSender } from '@/hooks/useSendPayout';

import { useBillActions } from '../hooks/useBillActions';
import { BillDetails } from './BillDetails';

interface BillReviewStepProps {
  bill: Bill;
  savedAmountCents: number | null;
  /** Undefined unless the bill was opened from the saved list. */
  savedUnitId: string | null | undefined;
  sender: PayoutSender;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function BillReviewStep({
  bill,
  savedAmountCents,
  savedUnitId,
  sender,
  isRefreshing,
  onRefresh,
}: BillReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const source = usePayoutSource(savedUnitId);
  const actions = useBillActions({ bill, unitId: source.unitId, savedAmountCents, sender, onOutdated: onRefresh });
  const { amountCents } = actions;
  // Once the bill is sent, the balance may already exclude its amount.
  const exceedsBalance =
    !sender.isSending &&
    sender.failure === null &&
    amountCents !== null &&
    amountCents > (source.spendableCents ?? Infinity);

  return (
    <Screen
      title={t('bills.review.title')}
      footer={
        <>
          {exceedsBalance && <Banner tone="negative" message={t('errors.insufficientBalance')} />}
          <ConfirmPayoutButton
            sender={sender}
            isDisabled={exceedsBalance || isRefreshing || actions.isSaving}
            onPress={actions.payBill}
          />
          {savedUnitId === undefined && (
            <Button
              variant="ghost"
              icon="bookmark-outline"
              label={t('bills.review.save')}
              isLoading={actions.isSaving}
              isDisabled={isOffline || sender.isSending}
              onPress={actions.saveBill}
            />
          )}
        </>
      }
    >
      <OfflineBanner updatedAt={source.updatedAt} />
      <View className="items-center gap-2 pt-2">
        <IconCircle icon="barcode-outline" size="large" />
        <Text role="heading" variant="heading" className="max-w-full text-center">
          {bill.payee}
        </Text>
        <Amount cents={amountCents ?? 0} size="display" tone={amountCents ? 'default' : 'secondary'} isAlwaysVisible />
        <AvailableBalanceText source={source} />
        <PayoutSourceChip source={source} />
      </View>
      {bill.amountCents === null && (
        <FormTextField
          control={actions.control}
          name="amount"
          label={t('bills.review.amount')}
          hint={t('bills.review.amountHint')}
          placeholder="0,00"
          inputMode="decimal"
          editable={!sender.isSending}
        />
      )}
      <BillDetails bill={bill} />
    </Screen>
  );
}
