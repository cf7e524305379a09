import { payoutFailReasons, type Payer, type PixKey } from '@vintem/domain';
import { z } from 'zod';

export interface MerchantApplication {
  taxId: string;
  legalName: string;
  tradeName: string;
  pixKey: PixKey;
  /** The provider deletes it after its decision. */
  document: { contentType: string; base64: string };
}

export type ChargeOrder = { amountCents: number; expiresAt: string; description: string | null } & (
  { method: 'pix' } | { method: 'slip'; dueDate: string; payer: Payer }
);

export type PayoutOrder = { amountCents: number } & (
  | { kind: 'withdrawal'; pixKey: PixKey }
  | { kind: 'bill'; barcode: string }
  | { kind: 'refund'; saleProviderRef: string }
);

/** Firestore refuses text with a lone surrogate. With the `u` flag, the pattern does not see the halves of a pair. */
export const providerTextSchema = z.string().regex(/^[^\ud800-\udfff]*$/u, 'expected well-formed Unicode');

export const providerBillSchema = z.object({
  payee: providerTextSchema.min(1).max(200),
  /** Identifies the payee across bills. */
  payeeTaxId: providerTextSchema.min(1).max(40),
  /** The amount due today, with any interest. Null when the payer chooses it. */
  amountCents: z.int().positive().nullable(),
  dueDate: z.iso.date().nullable(),
  /** The last day on which the payee accepts payment, if it set one. */
  paymentDeadline: z.iso.date().nullable(),
  isPaid: z.boolean(),
});
export type ProviderBill = z.output<typeof providerBillSchema>;

export const payoutResultSchema = z.object({
  status: z.enum(['processing', 'paid', 'failed']),
  providerRef: providerTextSchema.min(1).max(100),
  failReason: z.enum(payoutFailReasons).nullish(),
  transactionId: providerTextSchema.max(100).nullish(),
});
export type PayoutResult = z.output<typeof payoutResultSchema>;

/**
 * The acquirer. `merchantId` is the company's ID. Each call is idempotent under the ID that it names, and throws
 * `providerUnavailable` when its result is unknown. Events come back through the provider webhook.
 */
export interface PaymentProvider {
  submitMerchant: (merchantId: string, application: MerchantApplication) => Promise<void>;
  /** Returns the PIX BR Code or the slip line. */
  createCharge: (merchantId: string, providerRef: string, order: ChargeOrder) => Promise<string>;
  cancelCharge: (merchantId: string, providerRef: string) => Promise<void>;
  /** Returns the holder's name, or null for a key that is not registered. */
  lookupPixKey: (merchantId: string, pixKey: PixKey) => Promise<string | null>;
  lookupBill: (merchantId: string, barcode: string) => Promise<ProviderBill | null>;
  /** Repeating a call pays nothing more and returns the payout's current status. */
  sendPayout: (merchantId: string, payoutId: string, order: PayoutOrder) => Promise<PayoutResult>;
}
