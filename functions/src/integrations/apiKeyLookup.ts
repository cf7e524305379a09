import { createHash } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getPrivateCollection } from '../core/references';

/** The document ID is the key's SHA-256. A key holds 256 random bits, so its hash needs no salt or stretching. */
interface ApiKeyLookup {
  companyId: string;
  apiKeyId: string;
}

export function getApiKeyLookupReference(context: ServerContext, key: string): DocumentReference<ApiKeyLookup> {
  const hash = createHash('sha256').update(key).digest('hex');
  return getPrivateCollection<ApiKeyLookup>(context, 'apiKeyHashes').doc(hash);
}
