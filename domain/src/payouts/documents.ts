import type { PixKeyType } from '../brazil';

export const payoutKinds = ['withdrawal', 'bill', 'refund'] as const;
export type PayoutKind = (typeof payoutKinds)[number];

/** `requested`: money is reserved and the provider's answer is unknown. `processing`: the provider has accepted it. */
export const payoutStatuses = ['requested', 'processing', 'paid', 'failed'] as const;
export type PayoutStatus = (typeof payoutStatuses)[number];

export const payoutFailReasons = ['accountClosed', 'rejectedByBank', 'returned', 'providerError'] as const;
export type PayoutFailReason = (typeof payoutFailReasons)[number];

/** The document ID is the request's idempotency key. */
export interface Payout {
  id: string;
  companyId: string;
  /** Null when an owner drew on all units. */
  unitId: string | null;
  userId: string;
  /** Null after the user deletes their account. */
  userName: string | null;
  amountCents: number;
  status: PayoutStatus;
  failReason: PayoutFailReason | null;
  providerRef: string | null;
  /** The PIX end-to-end ID or the bank's authentication code, for the receipt. */
  transactionId: string | null;
  createdAt: string;
  saoPauloDate: string;
  completedAt: string | null;
}

/** What a payout took from one unit's balance. */
export interface PayoutAllocation {
  unitId: string;
  amountCents: number;
}

export interface Withdrawal extends Payout {
  allocations: PayoutAllocation[];
  pixKeyType: PixKeyType;
  pixKeyDisplay: string;
  holderName: string;
}

export interface BillPayment extends Payout {
  allocations: PayoutAllocation[];
  barcode: string;
  payee: string;
  dueDate: string | null;
}

/** `amountCents` is the sale's gross. */
export interface SaleRefund extends Payout {
  unitId: string;
  saleId: string;
}

/** Deleted when its payment is reserved, and restored if that payment fails. */
export interface SavedBill {
  id: string;
  companyId: string;
  unitId: string | null;
  barcode: string;
  payee: string;
  amountCents: number | null;
  dueDate: string | null;
  /** The day of its next "bill due" alert; null when none remains. */
  nextAlertDate: string | null;
  createdAt: string;
}
