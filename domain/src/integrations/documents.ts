import type { PayoutStatus } from '../payouts/documents';
import type { SaleStatus } from '../sales/documents';

/** Every key has `read`. */
export const apiScopes = ['read', 'charges', 'reconcile'] as const;
export type ApiScope = (typeof apiScopes)[number];

/** The key's hash is stored apart, where no client reads. */
export interface ApiKey {
  id: string;
  companyId: string;
  name: string;
  prefix: string;
  scopes: ApiScope[];
  /** Null for every unit, later ones included. */
  unitIds: string[] | null;
  revoked: boolean;
  lastUsedAt: string | null;
  createdAt: string;
}

export interface WebhookEndpoint {
  id: string;
  companyId: string;
  url: string;
  createdAt: string;
}

type WebhookEventType = `sale.${SaleStatus}` | 'receivable.settled' | `payout.${PayoutStatus}` | 'test';

/** One event for one endpoint. */
export interface WebhookDelivery {
  id: string;
  companyId: string;
  endpointId: string;
  eventType: WebhookEventType;
  /** The JSON request body, fixed when the event happened. */
  body: string;
  status: 'pending' | 'delivered' | 'failed';
  attemptCount: number;
  lastAttemptAt: string | null;
  /** Null when the last attempt got no HTTP response. */
  lastStatusCode: number | null;
  /** Null once delivered or failed. */
  nextAttemptAt: string | null;
  createdAt: string;
}
