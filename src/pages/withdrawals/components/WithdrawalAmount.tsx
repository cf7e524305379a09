import { MAX_AMOUNT_CENTS } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvailableBalanceText } from '@/components/payouts/AvailableBalanceText';
import { PayoutSourceChip } from '@/components/payouts/PayoutSourceChip';
import { Amount, Banner, TextLink } from '@/components/ui';

import type { WithdrawalForm } from '../hooks/useWithdrawalForm';

export function WithdrawalAmount({ form }: { form: WithdrawalForm }): ReactElement {
  const { t } = useTranslation();
  const { amountCents, source, errorMessage } = form;
  const maxCents = Math.min(source.spendableCents ?? 0, MAX_AMOUNT_CENTS);

  return (
    <View className="grow justify-center">
      <View className="items-center">
        <PayoutSourceChip source={source} />
        <Amount cents={amountCents} size="hero" tone={amountCents === 0 ? 'secondary' : 'default'} isAlwaysVisible />
      </View>
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-2.5">
        <AvailableBalanceText source={source} />
        {maxCents > 0 && (
          <TextLink label={t('withdrawals.withdrawAll')} onPress={() => form.setAmountCents(maxCents)} />
        )}
      </View>
      {errorMessage ? <Banner tone="negative" message={errorMessage} /> : null}
    </View>
  );
}
