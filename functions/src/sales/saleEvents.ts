import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { RetryableEventError } from '../provider/events';

/** A future `occurredAt` is the provider's clock error, and must not put revenue on a day that has not come. */
export function getEventInstant(context: ServerContext, event: { occurredAt: string }): Date {
  return new Date(Math.min(Date.parse(event.occurredAt), context.getNow().getTime()));
}

/** Defers the event until the document that it depends on exists. */
export function requireEventData<T extends DocumentData>(snapshot: DocumentSnapshot<T>): T {
  const data = snapshot.data();
  if (data) return data;
  throw new RetryableEventError(`No document ${snapshot.id} in ${snapshot.ref.parent.id} yet`);
}
