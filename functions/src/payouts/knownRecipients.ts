import type { AlertContent, PixKey } from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { writeAlerts } from '../alerts/writeAlerts';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ActorContext } from '../core/context';
import { computeKeyedHash } from '../core/cryptography';
import { getPrivateCollection } from '../core/references';

/** Exists once the company has sent a payout to the recipient. Its ID is a keyed hash of the PIX key or tax ID. */
interface KnownRecipient {
  createdAt: string;
}

export function getKnownPixKeyReference(context: ActorContext, pixKey: PixKey): DocumentReference<KnownRecipient> {
  return getRecipientReference(context, 'knownPixKeys', pixKey.value);
}

export function getKnownPayeeReference(context: ActorContext, payeeTaxId: string): DocumentReference<KnownRecipient> {
  return getRecipientReference(context, 'knownPayees', payeeTaxId);
}

/** Records the recipient and alerts the owners, unless the company has paid it before. */
export async function recordRecipient(
  write: AtomicWrite,
  context: ActorContext,
  reference: DocumentReference<KnownRecipient>,
  alert: { unitId: string | null; content: AlertContent },
): Promise<void> {
  if ((await reference.get()).exists) return;
  write.create(reference, { createdAt: context.getNow().toISOString() });
  await writeAlerts(write, context, { companyId: context.company.id, ...alert });
}

function getRecipientReference(
  context: ActorContext,
  collectionName: string,
  identifier: string,
): DocumentReference<KnownRecipient> {
  const companyId = context.company.id;
  const id = computeKeyedHash(context.config, collectionName, companyId, identifier);
  return getPrivateCollection<KnownRecipient>(context, `companies/${companyId}/${collectionName}`).doc(id);
}
