import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getPrivateCollection } from '../core/references';

export type ReversedStatus = 'refunded' | 'chargeback';

/** What the provider has reported against one sale. It has the sale's ID, and makes replayed events harmless. */
export interface ProviderReversals {
  isRefunded: boolean;
  openDisputeIds: string[];
  wonDisputeIds: string[];
}

export const NO_PROVIDER_REVERSALS: ProviderReversals = { isRefunded: false, openDisputeIds: [], wonDisputeIds: [] };

export function getProviderReversalsReference(
  context: ServerContext,
  companyId: string,
  saleId: string,
): DocumentReference<ProviderReversals> {
  return getPrivateCollection<ProviderReversals>(context, `companies/${companyId}/providerReversals`).doc(saleId);
}

/** Returns the status in which the provider holds the sale, or null if it holds no reversal against it. */
export function getProviderReversedStatus(reversals: ProviderReversals): ReversedStatus | null {
  if (reversals.isRefunded) return 'refunded';
  return reversals.openDisputeIds.length > 0 ? 'chargeback' : null;
}
