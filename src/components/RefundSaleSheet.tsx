import { formatCents, sumBy, type Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useOperation } from '@/hooks/useOperation';
import { useSendPayout } from '@/hooks/useSendPayout';
import { getPayoutResultRoute } from '@/lib/payoutResultRoute';
import { formatSaleMethod } from '@/lib/saleText';
import { getSaleReceivablesQuery } from '@/services/sales';

import { PayoutConfirmationSheet } from './payouts/PayoutConfirmationSheet';
import { Amount, Banner, DetailCard, DetailRow } from './ui';

interface RefundSaleSheetProps {
  sale: Sale;
  /** Keep the sheet mounted while it is open: the sale turns `refunded` before the reply arrives. */
  isOpen: boolean;
  onClose: () => void;
}

/** Confirms and sends a full refund, then opens its result. */
export function RefundSaleSheet({ isOpen, ...props }: RefundSaleSheetProps): ReactElement | null {
  // Each opening mounts its own sender, so a refund that has failed can be sent again.
  return isOpen ? <RefundConfirmation {...props} /> : null;
}

function RefundConfirmation({ sale, onClose }: Omit<RefundSaleSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRelativeDateTime } = useDateFormat();
  const refundSale = useOperation('refundSale');
  const sender = useSendPayout('refund', (payout) => {
    onClose();
    navigation.navigate(...getPayoutResultRoute('refund', payout));
  });

  function sendRefund(): void {
    void sender.sendPayout(t('withdrawals.refund.reason', { amount: formatCents(sale.grossCents) }), (idempotencyKey) =>
      refundSale.mutateAsync({ idempotencyKey, saleId: sale.id }),
    );
  }

  return (
    <PayoutConfirmationSheet
      title={t('withdrawals.refund.title')}
      amountCents={sale.grossCents}
      sender={sender}
      onConfirm={sendRefund}
      onClose={onClose}
    >
      <DetailCard>
        <DetailRow label={t('common.method')} value={formatSaleMethod(t, sale)} />
        <DetailRow label={t('receipts.sale.soldAt')} value={formatRelativeDateTime(sale.occurredAt)} />
        <RefundCostRows sale={sale} />
      </DetailCard>
      <Banner tone="warning" message={t('withdrawals.refund.warning')} />
    </PayoutConfirmationSheet>
  );
}

function RefundCostRows({ sale }: { sale: Sale }): ReactElement[] {
  const { t } = useTranslation();
  const receivables = useLiveQuery(getSaleReceivablesQuery(sale)).data ?? [];

  return (['settled', 'scheduled'] as const).flatMap((status) => {
    const netCents = sumBy(receivables, (receivable) => (receivable.status === status ? receivable.netCents : 0));
    if (netCents === 0) return [];
    return (
      <DetailRow key={status} label={t(`withdrawals.refund.cost.${status}`)} value={<Amount cents={netCents} />} />
    );
  });
}
