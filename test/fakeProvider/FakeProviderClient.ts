import type { PayoutKind } from '@vintem/domain';
import type { ProviderEventInput } from '../../functions/src/provider/events';
import type {
  ChargeOrder,
  MerchantApplication,
  PayoutResult,
  ProviderBill,
} from '../../functions/src/provider/PaymentProvider';
import type { Behavior, RecordedPayout, RequestKind } from './FakeMerchant';

export interface WebhookReply {
  status: number;
  body: { results?: { decision: string; message?: string }[]; message?: string; param?: string | null };
}

/** Commands the fake provider, in this process or another. */
export class FakeProviderClient {
  constructor(readonly url: string) {}

  /** Has the provider sign the events and send them to the webhook in one request. */
  sendEvents(events: ProviderEventInput[]): Promise<WebhookReply> {
    return this.post('events', { events });
  }

  /** Applies to the merchant's next request of that kind. Several queue up in order. */
  async queueBehavior(merchantId: string, kind: RequestKind, behavior: Behavior): Promise<void> {
    await this.post(`${merchantId}/behaviors`, { kind, behavior });
  }

  /** Overrides what a lookup of `barcode` answers; null makes the slip unknown. */
  async setBill(merchantId: string, barcode: string, bill: Partial<ProviderBill> | null): Promise<void> {
    await this.post(`${merchantId}/bills`, { barcode, bill });
  }

  /** Gives a payout its final status and returns the event that announces it, unsent. `failed` after `paid` is a return. */
  async finishPayout(merchantId: string, payout: { kind: PayoutKind; payoutId: string; status: 'paid' | 'failed' }) {
    const result = await this.post<PayoutResult>(`${merchantId}/payout-results`, payout);
    return { type: 'payout.updated' as const, kind: payout.kind, payoutId: payout.payoutId, ...result };
  }

  getState(merchantId: string): Promise<{
    application: MerchantApplication | null;
    charges: Record<string, ChargeOrder & { isCanceled: boolean }>;
    payouts: RecordedPayout[];
  }> {
    return this.post(`${merchantId}/state`, {});
  }

  private async post<Reply>(path: string, body: object): Promise<Reply> {
    const response = await fetch(`${this.url}/control/${path}`, { method: 'POST', body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`The fake provider answered ${response.status} to ${path}`);
    return (await response.json()) as Reply;
  }
}
