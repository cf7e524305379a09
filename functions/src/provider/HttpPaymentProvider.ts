import { DomainError } from '@vintem/domain';
import { z } from 'zod';
import type { ServerConfig } from '../core/config';
import { payoutResultSchema, providerBillSchema, providerTextSchema, type PaymentProvider } from './PaymentProvider';

// Below the app's 15 seconds, so that the app hears the server's answer rather than timing out itself.
const REQUEST_TIMEOUT_MS = 8_000;
const UPLOAD_TIMEOUT_MS = 45_000;

const emptySchema = z.object({});
const chargeSchema = z.object({ code: providerTextSchema.min(1).max(1000) });
const holderSchema = z.object({ holderName: providerTextSchema.min(1).max(200).nullable() });
const billLookupSchema = z.object({ bill: providerBillSchema.nullable() });

/** An error's text can quote the reply, and so personal data. Only its name is logged. */
function describeFailure(response: Response | undefined, cause: unknown): string {
  if (response && !response.ok) return `status ${response.status}`;
  return `${response ? 'invalid body' : 'no response'} (${cause instanceof Error ? cause.name : typeof cause})`;
}

/** Speaks the HTTP contract in docs/payment-provider.md. */
export function createHttpPaymentProvider(config: ServerConfig): PaymentProvider {
  async function sendRequest<Schema extends z.ZodType>(
    request: { method: string; path: string; body: object; timeoutMs?: number },
    responseSchema: Schema,
  ): Promise<z.output<Schema>> {
    const { method, path, body, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    let response: Response | undefined;
    try {
      response = await fetch(`${config.PROVIDER_URL}/merchants/${path}`, {
        method,
        headers: { authorization: `Bearer ${config.PROVIDER_API_KEY}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw new Error(`The provider answered ${response.status}`);
      return responseSchema.parse(await response.json());
    } catch (cause) {
      const message = `The payment provider gave no valid answer: ${describeFailure(response, cause)}`;
      throw new DomainError('providerUnavailable', { message, cause });
    }
  }

  return {
    async submitMerchant(merchantId, application) {
      await sendRequest(
        { method: 'PUT', path: merchantId, body: application, timeoutMs: UPLOAD_TIMEOUT_MS },
        emptySchema,
      );
    },
    async createCharge(merchantId, providerRef, order) {
      const path = `${merchantId}/charges/${providerRef}`;
      return (await sendRequest({ method: 'PUT', path, body: order }, chargeSchema)).code;
    },
    async cancelCharge(merchantId, providerRef) {
      await sendRequest({ method: 'POST', path: `${merchantId}/charges/${providerRef}/cancel`, body: {} }, emptySchema);
    },
    async lookupPixKey(merchantId, pixKey) {
      const path = `${merchantId}/pix-key-lookups`;
      return (await sendRequest({ method: 'POST', path, body: pixKey }, holderSchema)).holderName;
    },
    async lookupBill(merchantId, barcode) {
      const path = `${merchantId}/bill-lookups`;
      return (await sendRequest({ method: 'POST', path, body: { barcode } }, billLookupSchema)).bill;
    },
    sendPayout(merchantId, payoutId, order) {
      return sendRequest({ method: 'PUT', path: `${merchantId}/payouts/${payoutId}`, body: order }, payoutResultSchema);
    },
  };
}
