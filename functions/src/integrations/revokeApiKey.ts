import { writeAudit } from '../audit/writeAudit';
import type { Handler } from '../callables/handler';
import { runAtomically } from '../core/atomicWrite';
import { getCollection, requireData } from '../core/references';

/** Works in a suspended company too, whose keys can still read. */
export const revokeApiKey: Handler<'revokeApiKey'> = (context, { apiKeyId }) =>
  runAtomically(context, async (write) => {
    const snapshot = await getCollection(context, context.company.id, 'apiKeys').doc(apiKeyId).get();
    const apiKey = requireData(snapshot);
    if (apiKey.revoked) return;

    write.update(snapshot, { revoked: true });
    writeAudit(write, context, { action: 'apiKey.revoked', target: apiKeyId, targetLabel: apiKey.name });
  });
