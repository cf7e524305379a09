import type { Payout, PayoutKind } from '@vintem/domain';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePayoutKeyStore } from '@/hooks/usePayoutKeyStore';
import { usePayoutSourceName } from '@/hooks/usePayoutSourceName';
import { useShareReceipt } from '@/hooks/useShareReceipt';
import type { ReceiptRow } from '@/lib/printing/receipt';
import type { PayoutOrigin } from '@/navigation/params/withdrawals';
import { usePlatform } from '@/platform/PlatformContext';
import { getPayoutDocument, type PayoutOfKind } from '@/services/payouts';

import { OfflineBanner } from '../OfflineBanner';
import { QueryBoundary } from '../QueryBoundary';
import { Banner, DetailCard, DetailRow, ResultHero, Screen, Skeleton, SkeletonGroup } from '../ui';
import { WriteButton } from '../WriteButton';
import { PayoutStatusBadge } from './PayoutStatusBadge';

const HERO_STATUSES = { requested: 'progress', processing: 'progress', paid: 'success', failed: 'failure' } as const;

/** The rows that are specific to a kind of payout. */
interface PayoutRows {
  details: ReceiptRow[];
  /** Long values, each shown below its label. */
  references: ReceiptRow[];
}

interface PayoutResultScreenProps<Kind extends PayoutKind> {
  kind: Kind;
  payoutId: string;
  origin?: PayoutOrigin;
  getRows: (payout: PayoutOfKind<Kind>) => PayoutRows;
  /** Follows the receipt button. */
  renderActions: (payout: PayoutOfKind<Kind>) => ReactNode;
}

/** Follows a payout live. Showing it releases its idempotency key, so that the next payout is a new one. */
export function PayoutResultScreen<Kind extends PayoutKind>({
  kind,
  payoutId,
  origin,
  getRows,
  renderActions,
}: PayoutResultScreenProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const { company } = useCompany();
  const keyStore = usePayoutKeyStore(kind);
  const getSourceName = usePayoutSourceName();
  const payoutQuery = useLiveQuery(getPayoutDocument(company.id, kind, payoutId));
  // The reply can precede the listener, and a stored copy can predate the payout: both read as loading, not as missing.
  const canBeMissing = origin === undefined && payoutQuery.isLive;
  const payout = canBeMissing ? payoutQuery.data : (payoutQuery.data ?? undefined);

  useEffect(() => {
    void keyStore.releaseKey(payoutId);
  }, [keyStore, payoutId]);

  function getAllRows(loadedPayout: PayoutOfKind<Kind>): PayoutRows {
    const { details, references } = getRows(loadedPayout);
    return {
      details: [
        ...details,
        { label: t('withdrawals.payout.source'), value: getSourceName(loadedPayout.unitId) },
        { label: t('withdrawals.payout.requestedBy'), value: loadedPayout.userName },
      ],
      references: [...references, { label: t('withdrawals.payout.transactionId'), value: loadedPayout.transactionId }],
    };
  }

  return (
    <Screen
      header="close"
      footer={
        payout && (
          <>
            {payout.status === 'paid' && <ReceiptButton kind={kind} payout={payout} rows={getAllRows(payout)} />}
            {renderActions(payout)}
          </>
        )
      }
    >
      <OfflineBanner updatedAt={payoutQuery.updatedAt} />
      {origin === 'recovered' && <Banner tone="info" message={t('withdrawals.payout.recovered')} />}
      <QueryBoundary query={{ ...payoutQuery, data: payout }} skeleton={<PayoutResultSkeleton />}>
        {(loadedPayout) => <PayoutResult kind={kind} payout={loadedPayout} rows={getAllRows(loadedPayout)} />}
      </QueryBoundary>
    </Screen>
  );
}

interface PayoutResultProps {
  kind: PayoutKind;
  payout: Payout;
  rows: PayoutRows;
}

function PayoutResult({ kind, payout, rows }: PayoutResultProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { formatDateTime } = useDateFormat();
  const heroStatus = HERO_STATUSES[payout.status];
  const previousStatusRef = useRef(heroStatus);
  const references = rows.references.filter((row) => row.value !== null);

  useEffect(() => {
    if (previousStatusRef.current !== heroStatus) haptics.playFeedback(heroStatus === 'success' ? 'success' : 'error');
    previousStatusRef.current = heroStatus;
  }, [haptics, heroStatus]);

  return (
    <>
      <ResultHero
        status={heroStatus}
        title={t(`withdrawals.payout.results.${kind}.${heroStatus}`)}
        cents={payout.amountCents}
        message={formatDateTime(payout.createdAt)}
      />
      {heroStatus === 'progress' && <Banner tone="info" message={t('withdrawals.payout.inProgress')} />}
      {payout.failReason !== null && (
        <Banner
          tone="negative"
          title={t(`withdrawals.payout.failReasons.${payout.failReason}`)}
          message={t(`withdrawals.payout.results.${kind}.afterFailure`)}
        />
      )}
      <DetailCard>
        {rows.details.map(
          ({ label, value }) => value !== null && <DetailRow key={label} label={label} value={value} />,
        )}
        <DetailRow label={t('common.status')} value={<PayoutStatusBadge status={payout.status} />} />
        {references.length > 0 && <View className="h-px bg-border" />}
        {references.map(({ label, value }) => (
          <DetailRow key={label} variant="stacked" label={label} value={value} />
        ))}
      </DetailCard>
    </>
  );
}

function ReceiptButton({ kind, payout, rows }: PayoutResultProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { shareReceipt, receiptSheet } = useShareReceipt();

  function sharePayoutReceipt(): void {
    shareReceipt(
      {
        title: t(`withdrawals.payout.results.${kind}.receiptTitle`),
        amountCents: payout.amountCents,
        dateText: formatDateTime(payout.completedAt ?? payout.createdAt),
        rows: [...rows.details, ...rows.references],
      },
      { action: 'receipt.shared', target: payout.id },
    );
  }

  return (
    <>
      <WriteButton icon="share-outline" label={t('withdrawals.payout.shareReceipt')} onPress={sharePayoutReceipt} />
      {receiptSheet}
    </>
  );
}

function PayoutResultSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="items-center gap-3 pb-2">
        <Skeleton className="mb-1 h-28 w-28 rounded-full" />
        <Skeleton className="h-5 w-36 rounded-full" />
        <Skeleton className="h-9 w-48 rounded-input" />
        <Skeleton className="h-4 w-52 rounded-full" />
      </View>
      <Skeleton className="h-56 rounded-card" />
    </SkeletonGroup>
  );
}
