import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getPrivateCollection } from '../core/references';

/** Has the endpoint's ID. Signing needs the secret itself, so it is encrypted rather than hashed. */
interface WebhookSecret {
  ciphertext: string;
}

export function getWebhookSecretReference(
  context: ServerContext,
  companyId: string,
  endpointId: string,
): DocumentReference<WebhookSecret> {
  return getPrivateCollection<WebhookSecret>(context, `companies/${companyId}/webhookSecrets`).doc(endpointId);
}
