import type { ServerContext } from './context';

const DAY_MS = 86_400_000;

/** Firestore's TTL policies delete a document within a day after its `deleteAt`, so code checks expiry itself. */
export interface Expiring {
  deleteAt: Date;
}

export const RETENTION_DAYS = {
  emailCodes: 1,
  invitations: 30,
  idempotencyRecords: 1,
  webhookDeliveries: 30,
  alerts: 180,
};

export function withRetention<T extends object>(
  context: ServerContext,
  kind: keyof typeof RETENTION_DAYS,
  data: T,
): T & Expiring {
  return { ...data, deleteAt: new Date(context.getNow().getTime() + RETENTION_DAYS[kind] * DAY_MS) };
}
