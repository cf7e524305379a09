import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';
import type { PayoutSourceChoice } from '@/hooks/usePayoutSource';

import { Skeleton, SkeletonGroup, Text, useFormatAmount } from '../ui';

export function AvailableBalanceText({ source }: { source: PayoutSourceChoice }): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const isOffline = useIsOffline();
  const { spendableCents, hasBalanceError } = source;

  if (spendableCents === undefined && !hasBalanceError && !isOffline) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-3.5 w-44 rounded-full" />
      </SkeletonGroup>
    );
  }
  return (
    <Text variant="label" weight="regular" tone="secondary">
      {spendableCents === undefined
        ? t('withdrawals.payout.balanceUnknown')
        : t('withdrawals.payout.available', { amount: formatAmount(spendableCents) })}
    </Text>
  );
}
