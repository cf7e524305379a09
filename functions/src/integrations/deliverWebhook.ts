import type { WebhookDelivery } from '@vintem/domain';
import { Webhook } from 'standardwebhooks';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { decryptText } from '../core/cryptography';
import { getCollection, getCompanies, readAll, requireData } from '../core/references';
import { getNextAttemptAt } from './getNextAttemptAt';
import { postWebhook } from './postWebhook';
import { getWebhookSecretReference } from './webhookSecrets';

/** Longer than an attempt. If its instance dies, the retry job takes the delivery over when the lease expires. */
const LEASE_MS = 60_000;

interface Attempt {
  delivery: WebhookDelivery;
  url: URL;
  secret: string;
}

/** Makes one attempt if the delivery is due. Of several concurrent calls, only one sends. */
export async function deliverWebhook(context: ServerContext, companyId: string, deliveryId: string): Promise<void> {
  const attempt = await claimAttempt(context, companyId, deliveryId);
  if (!attempt) return;
  await recordOutcome(context, attempt.delivery, await sendAttempt(context, attempt));
}

function claimAttempt(context: ServerContext, companyId: string, deliveryId: string): Promise<Attempt | null> {
  return runAtomically(context, async (write) => {
    const snapshot = await getCollection(context, companyId, 'webhookDeliveries').doc(deliveryId).get();
    const delivery = snapshot.data();
    const now = context.getNow();
    if (!delivery || !isDue(delivery, now)) return null;

    const [companySnapshot, endpointSnapshot, secretSnapshot] = await readAll(context, [
      getCompanies(context).doc(companyId),
      getCollection(context, companyId, 'webhookEndpoints').doc(delivery.endpointId),
      getWebhookSecretReference(context, companyId, delivery.endpointId),
    ]);
    const endpoint = endpointSnapshot.data();
    if (!endpoint || requireData(companySnapshot).status === 'closed') {
      write.update(snapshot, { status: 'failed', nextAttemptAt: null });
      return null;
    }

    const claim = {
      attemptCount: delivery.attemptCount + 1,
      lastAttemptAt: now.toISOString(),
      nextAttemptAt: new Date(now.getTime() + LEASE_MS).toISOString(),
    };
    write.update(snapshot, claim);
    return {
      delivery: { ...delivery, ...claim },
      url: new URL(endpoint.url),
      secret: decryptText(context.config, requireData(secretSnapshot).ciphertext, endpoint.id),
    };
  });
}

function isDue({ attemptCount, nextAttemptAt }: WebhookDelivery, now: Date): boolean {
  // A first attempt is due at once, even if the clock of the instance that enqueued it is ahead.
  return nextAttemptAt !== null && (attemptCount === 0 || nextAttemptAt <= now.toISOString());
}

/** Returns the status code, or null if there was no response. */
async function sendAttempt(context: ServerContext, { delivery, url, secret }: Attempt): Promise<number | null> {
  const { id, companyId, body } = delivery;
  const now = context.getNow();
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Vintem-Webhooks/1',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
  try {
    return await postWebhook({ url, headers, body }, context.config.WEBHOOK_ALLOWED_ORIGINS);
  } catch (error) {
    context.logger.warn('Webhook attempt got no response', { companyId, deliveryId: id, reason: String(error) });
    return null;
  }
}

function recordOutcome(context: ServerContext, delivery: WebhookDelivery, statusCode: number | null): Promise<void> {
  return runAtomically(context, async (write) => {
    const snapshot = await getCollection(context, delivery.companyId, 'webhookDeliveries').doc(delivery.id).get();
    // A resend has started a later attempt, which records its own outcome.
    if (snapshot.data()?.attemptCount !== delivery.attemptCount) return;

    if (statusCode !== null && statusCode >= 200 && statusCode < 300) {
      write.update(snapshot, { status: 'delivered', lastStatusCode: statusCode, nextAttemptAt: null });
      return;
    }
    const nextAttemptAt = getNextAttemptAt(delivery, context.getNow());
    write.update(snapshot, { status: nextAttemptAt ? 'pending' : 'failed', lastStatusCode: statusCode, nextAttemptAt });
  });
}
