import { randomUUID } from 'node:crypto';
import type { Company, Payout, PayoutKind, Receivable, Sale, SaleFee, WebhookDelivery } from '@vintem/domain';
import { toPayoutResource, toReceivableResource, toSaleResource } from '../api/resources';
import type { WebhookEvent } from '../api/schemas/webhookEvent';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';
import { withRetention } from '../core/retention';

/** A document as it stands after a status change. The event's type follows from its status. */
type WebhookSubject =
  | { kind: 'sale'; sale: Sale; fee: SaleFee | null }
  | { kind: 'settlement'; receivable: Receivable }
  | { kind: 'payout'; payoutKind: PayoutKind; payout: Payout }
  | { kind: 'test' };

type Envelope = Pick<WebhookEvent, 'id' | 'timestamp' | 'companyId'>;

function buildEvent(envelope: Envelope, subject: WebhookSubject): WebhookEvent {
  // Firestore sets the stored `updatedAt` only on commit, so a resource in an event has the event's time instead.
  const updatedAt = envelope.timestamp;
  switch (subject.kind) {
    case 'sale': {
      const { sale, fee } = subject;
      return { type: `sale.${sale.status}`, ...envelope, data: toSaleResource(sale, fee, updatedAt) };
    }
    case 'settlement':
      return { type: 'receivable.settled', ...envelope, data: toReceivableResource(subject.receivable, updatedAt) };
    case 'payout': {
      const { payout, payoutKind } = subject;
      return { type: `payout.${payout.status}`, ...envelope, data: toPayoutResource(payout, payoutKind) };
    }
    case 'test':
      return { type: 'test', ...envelope, data: {} };
  }
}

/** Adds one delivery for each of the company's endpoints to the write that causes the event. */
export function enqueueWebhookEvent(
  write: AtomicWrite,
  context: ServerContext,
  company: Pick<Company, 'id' | 'webhookEndpointIds'>,
  subject: WebhookSubject,
): void {
  for (const endpointId of company.webhookEndpointIds) {
    const timestamp = context.getNow().toISOString();
    const event = buildEvent({ id: randomUUID(), timestamp, companyId: company.id }, subject);
    const delivery: WebhookDelivery = {
      id: event.id,
      companyId: company.id,
      endpointId,
      eventType: event.type,
      body: JSON.stringify(event),
      status: 'pending',
      attemptCount: 0,
      lastAttemptAt: null,
      lastStatusCode: null,
      nextAttemptAt: timestamp,
      createdAt: timestamp,
    };
    const reference = getCollection(context, company.id, 'webhookDeliveries').doc(delivery.id);
    write.create(reference, withRetention(context, 'webhookDeliveries', delivery));
  }
}
