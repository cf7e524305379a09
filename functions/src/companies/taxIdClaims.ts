import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { computeKeyedHash } from '../core/cryptography';
import { getCompanies, getPrivateCollection } from '../core/references';

/** `taxIdClaims/{keyed hash of the tax ID}`: written at approval and deleted at rejection. */
interface TaxIdClaim {
  companyId: string;
}

interface TaxIdClaimState {
  snapshot: DocumentSnapshot<TaxIdClaim>;
  /** The approved company that has the tax ID. A closed company has released it. */
  holderId: string | null;
}

export async function readTaxIdClaim(context: ServerContext, taxId: string): Promise<TaxIdClaimState> {
  const claimId = computeKeyedHash(context.config, 'taxId', taxId);
  const snapshot = await getPrivateCollection<TaxIdClaim>(context, 'taxIdClaims').doc(claimId).get();
  const claim = snapshot.data();
  const holder = claim && (await getCompanies(context).doc(claim.companyId).get()).data();
  return { snapshot, holderId: holder && holder.status !== 'closed' ? holder.id : null };
}
