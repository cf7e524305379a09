import { randomUUID } from 'node:crypto';
import type {
  Company,
  Payout,
  PayoutKind,
  Receivable,
  Sale,
  SaleFee,
  WebhookDelivery,
  WebhookEventType,
} from '@vintem/domain';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';
import { withRetention } from '../core/retention';

/** A document as it stands after a status change. The event's type follows from its status. */
export type WebhookSubject =
  | { kind: 'sale'; sale: Sale; fee: SaleFee | null }
  | { kind: 'settlement'; receivable: Receivable }
  | { kind: 'payout'; payoutKind: PayoutKind; payout: Payout }
  | { kind: 'test' };

function describeSubject(subject: WebhookSubject): { type: WebhookEventType; data: object } {
  switch (subject.kind) {
    case 'sale':
      return { type: `sale.${subject.sale.status}`, data: { id: subject.sale.id } };
    case 'settlement':
      return { type: 'receivable.settled', data: { id: subject.receivable.id } };
    case 'payout':
      return { type: `payout.${subject.payout.status}`, data: { id: subject.payout.id } };
    case 'test':
      return { type: 'test', data: {} };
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
    const { type, data } = describeSubject(subject);
    const timestamp = context.getNow().toISOString();
    const delivery: WebhookDelivery = {
      id: randomUUID(),
      companyId: company.id,
      endpointId,
      eventType: type,
      body: JSON.stringify({ type, timestamp, data }),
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
