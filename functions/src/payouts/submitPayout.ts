import { DomainError, getSaoPauloDate, type Payout, type PayoutKind } from '@vintem/domain';
import { assertCompanyActive } from '../core/access';
import type { AtomicWrite } from '../core/atomicWrite';
import type { MemberContext } from '../core/context';
import { computeKeyedHash, encryptText } from '../core/cryptography';
import { getErrorFields } from '../core/logger';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import type { PayoutOrder } from '../provider/PaymentProvider';
import { runWithPayoutGuard } from './payoutGuard';
import { getOrderReference, getPayoutReference, type PayoutDocument, type PayoutKey } from './payoutReferences';
import { sendPayout } from './sendPayout';

export interface PayoutPlan {
  unitId: string | null;
  order: PayoutOrder;
  /** Checks and debits the balance under the payout guard, and returns the document to store. It can run several times. */
  reserve: (write: AtomicWrite, payout: Payout) => Promise<PayoutDocument>;
}

interface PayoutSubmission {
  kind: PayoutKind;
  idempotencyKey: string;
  /** The normalized request fields that a replay repeats. */
  parameters: unknown[];
  /** Makes the checks and provider lookups that precede the reservation. A replay skips it. */
  preparePlan: () => Promise<PayoutPlan>;
}

/** The path of every withdrawal, bill payment and refund: reserve the money once, then send the order. */
export async function submitPayout(context: MemberContext, submission: PayoutSubmission): Promise<void> {
  const { kind, idempotencyKey, parameters } = submission;
  const key: PayoutKey = { companyId: context.company.id, kind, payoutId: idempotencyKey };
  const requestHash = computeKeyedHash(context.config, 'payout', kind, context.actor.id, JSON.stringify(parameters));

  if (!(await isReplay(context, key, requestHash))) {
    try {
      assertCompanyActive(context.company);
      await reservePayout(context, key, requestHash, await submission.preparePlan());
    } catch (error) {
      // A concurrent copy of this request may have taken the balance, the barcode or the sale that a check refused.
      if (!(await isReplay(context, key, requestHash))) throw error;
    }
  }

  try {
    await sendPayout(context, key, ['requested']);
  } catch (error) {
    // The result is unknown, so the reservation stays and the resendPayouts job resolves it.
    context.logger.warn('Payout result unknown', { ...key, ...getErrorFields(error) });
  }
}

/** Throws `idempotencyConflict` when the key belongs to another request or another user. */
async function isReplay(context: MemberContext, key: PayoutKey, requestHash: string): Promise<boolean> {
  const storedOrder = (await getOrderReference(context, key).get()).data();
  if (!storedOrder) return false;
  if (storedOrder.requestHash === requestHash) return true;
  throw new DomainError('idempotencyConflict', {
    message: `idempotencyKey ${key.payoutId} was used for a different request`,
    param: 'idempotencyKey',
  });
}

function reservePayout(context: MemberContext, key: PayoutKey, requestHash: string, plan: PayoutPlan): Promise<void> {
  return runWithPayoutGuard(context, async (write) => {
    if (await isReplay(context, key, requestHash)) return;

    const payout = await plan.reserve(write, buildPayout(context, key, plan));
    write.create(getPayoutReference(context, key), payout);
    write.create(getOrderReference(context, key), {
      requestHash,
      encryptedOrder: encryptText(context.config, JSON.stringify(plan.order), key.payoutId),
    });
    enqueueWebhookEvent(write, context, context.company, { kind: 'payout', payoutKind: key.kind, payout });
  });
}

function buildPayout(context: MemberContext, key: PayoutKey, plan: PayoutPlan): Payout {
  const now = context.getNow();
  return {
    id: key.payoutId,
    companyId: key.companyId,
    unitId: plan.unitId,
    userId: context.actor.id,
    userName: context.actor.name,
    amountCents: plan.order.amountCents,
    status: 'requested',
    failReason: null,
    providerRef: null,
    transactionId: null,
    createdAt: now.toISOString(),
    saoPauloDate: getSaoPauloDate(now),
    completedAt: null,
  };
}
