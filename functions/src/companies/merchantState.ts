import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getPrivateCollection } from '../core/references';
import type { EventCursor } from './eventCursor';

/** What the provider has said about a company. Each value has its own cursor, so any delivery order ends the same. */
export interface MerchantState {
  statusCursor: EventCursor | null;
  approvalCursor: EventCursor | null;
  feeRuleCursors: Record<string, EventCursor>;
  /** The provider may hold a newer application than the stored one, so its decision cannot be applied yet. */
  hasUnstoredApplication: boolean;
}

export const INITIAL_MERCHANT_STATE: MerchantState = {
  statusCursor: null,
  approvalCursor: null,
  feeRuleCursors: {},
  hasUnstoredApplication: false,
};

export function getMerchantStateReference(context: ServerContext, companyId: string): DocumentReference<MerchantState> {
  return getPrivateCollection<MerchantState>(context, `companies/${companyId}/private`).doc('merchantState');
}
