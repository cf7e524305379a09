import type { ErrorCode } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { QueryFailure } from '@/components/QueryBoundary';
import { EmptyState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOperationQuery } from '@/hooks/useOperation';
import type { PayoutSender } from '@/hooks/useSendPayout';

import { BillReviewStep } from './BillReviewStep';

const REFUSAL_STYLES = {
  billNotFound: { icon: 'search-outline', tone: 'neutral' },
  billExpired: { icon: 'calendar-outline', tone: 'warning' },
  billAlreadyPaid: { icon: 'checkmark-done-outline', tone: 'positive' },
} as const;

interface BillLookupStepProps {
  line: string;
  savedAmountCents: number | null;
  savedUnitId: string | null | undefined;
  sender: PayoutSender;
  onChangeLine: () => void;
}

export function BillLookupStep({ line, onChangeLine, ...reviewProps }: BillLookupStepProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const billQuery = useOperationQuery('lookupBill', { line });
  const errorCode = billQuery.error?.code;

  function renderPendingState(): ReactElement {
    if (billQuery.isFetching || (errorCode === undefined && !isOffline)) return <BillSkeleton />;
    if (errorCode === 'companyNotActive') return <CompanyStatusBanner />;
    if (!isBillRefusal(errorCode)) return <QueryFailure query={billQuery} />;
    return (
      <EmptyState
        {...REFUSAL_STYLES[errorCode]}
        title={t(`bills.refusals.${errorCode}`)}
        message={t(`errors.${errorCode}`)}
        action={{ label: t('bills.refusals.changeLine'), onPress: onChangeLine }}
      />
    );
  }

  if (billQuery.data && !isBillRefusal(errorCode)) {
    return (
      <BillReviewStep
        {...reviewProps}
        bill={billQuery.data}
        isRefreshing={billQuery.isFetching}
        onRefresh={() => void billQuery.refetch()}
      />
    );
  }
  return <Screen title={t('bills.title')}>{renderPendingState()}</Screen>;
}

function isBillRefusal(errorCode: ErrorCode | undefined): errorCode is keyof typeof REFUSAL_STYLES {
  return errorCode !== undefined && errorCode in REFUSAL_STYLES;
}

function BillSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="mt-2 h-14 w-14 self-center rounded-full" />
      <Skeleton className="h-5 w-48 self-center rounded-full" />
      <Skeleton className="mb-2 h-9 w-44 self-center rounded-input" />
      <Skeleton className="h-32 rounded-card" />
    </SkeletonGroup>
  );
}
