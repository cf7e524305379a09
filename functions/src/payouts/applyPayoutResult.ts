import { canChangePayoutStatus, type Company, type Payout, type PayoutFailReason } from '@vintem/domain';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection, getCompanies, readAll, requireData } from '../core/references';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import { RetryableEventError } from '../provider/events';
import type { PayoutResult } from '../provider/PaymentProvider';
import { releaseBillPayment } from './bills/releaseBillPayment';
import { getPayoutReference, type PayoutDocument, type PayoutKey } from './payoutReferences';
import { releaseSaleRefund } from './refunds/releaseSaleRefund';
import { releaseWithdrawal } from './withdrawals/releaseWithdrawal';

type PayoutChanges = Pick<Payout, 'status' | 'providerRef' | 'transactionId' | 'failReason' | 'completedAt'>;

/** Applies a status from a reply or an event. A duplicate or stale one changes nothing, so money is released once. */
export function applyPayoutResult(context: ServerContext, key: PayoutKey, result: PayoutResult): Promise<void> {
  return runAtomically(context, async (write) => {
    const [payoutSnapshot, companySnapshot] = await readAll(context, [
      getPayoutReference(context, key),
      getCompanies(context).doc(key.companyId),
    ]);
    const payout = payoutSnapshot.data();
    if (!payout) throw new RetryableEventError(`No ${key.kind} payout has payoutId ${key.payoutId}`);
    if (!canChangePayoutStatus(payout.status, result.status)) return;

    const company = requireData(companySnapshot);
    const changes = getPayoutChanges(payout, result, context.getNow());
    write.update(payoutSnapshot, changes);
    if (changes.failReason) await releasePayout(write, context, company, payout, changes.failReason);
    // This follows the release, whose update of the sale is conditional on the version that it read.
    if ('saleId' in payout && changes.completedAt !== null) {
      const saleReference = getCollection(context, company.id, 'sales').doc(payout.saleId);
      write.updateUnchecked(saleReference, { isRefundInProgress: false });
    }
    enqueueWebhookEvent(write, context, company, {
      kind: 'payout',
      payoutKind: key.kind,
      payout: { ...payout, ...changes },
    });
  });
}

function getPayoutChanges(payout: Payout, result: PayoutResult, now: Date): PayoutChanges {
  const defaultFailReason = payout.status === 'paid' ? 'returned' : 'providerError';
  return {
    status: result.status,
    providerRef: result.providerRef,
    transactionId: result.transactionId ?? payout.transactionId,
    failReason: result.status === 'failed' ? (result.failReason ?? defaultFailReason) : null,
    completedAt: result.status === 'processing' ? null : now.toISOString(),
  };
}

function releasePayout(
  write: AtomicWrite,
  context: ServerContext,
  company: Company,
  payout: PayoutDocument,
  reason: PayoutFailReason,
): Promise<void> {
  if ('saleId' in payout) return releaseSaleRefund(write, context, company, payout);
  if ('barcode' in payout) return releaseBillPayment(write, context, payout, reason);
  return releaseWithdrawal(write, context, payout, reason);
}
