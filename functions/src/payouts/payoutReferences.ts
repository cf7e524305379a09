import type { BillPayment, PayoutKind, SaleRefund, Withdrawal } from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getCollection, getPrivateCollection } from '../core/references';

export type PayoutDocument = Withdrawal | BillPayment | SaleRefund;

export interface PayoutKey {
  companyId: string;
  kind: PayoutKind;
  payoutId: string;
}

/** Has the payout's ID. All kinds share the collection, as they share the provider's idempotency keys. */
interface StoredPayoutOrder {
  /** Keyed hash of the user and the request, which tells a replay from another request under the same key. */
  requestHash: string;
  /** The PayoutOrder as JSON. It is encrypted because a withdrawal's order holds the destination PIX key. */
  encryptedOrder: string;
}

export const COLLECTION_BY_PAYOUT_KIND = {
  withdrawal: 'withdrawals',
  bill: 'billPayments',
  refund: 'saleRefunds',
} as const;

export function getPayoutReference(context: ServerContext, key: PayoutKey): DocumentReference<PayoutDocument> {
  return getCollection(context, key.companyId, COLLECTION_BY_PAYOUT_KIND[key.kind]).doc(key.payoutId);
}

export function getOrderReference(context: ServerContext, key: PayoutKey): DocumentReference<StoredPayoutOrder> {
  return getPrivateCollection<StoredPayoutOrder>(context, `companies/${key.companyId}/payoutOrders`).doc(key.payoutId);
}
