import { DomainError, type ApiKey, type ApiScope } from '@vintem/domain';
import type { MiddlewareHandler } from 'hono';
import { runAtomically } from '../core/atomicWrite';
import type { Actor, ServerContext } from '../core/context';
import { getCollection, getCompanies, readAll, requireData } from '../core/references';
import { getApiKeyLookupReference } from '../integrations/apiKeyLookup';
import type { ApiContext, ApiEnvironment } from './environment';

const LAST_USE_INTERVAL_MS = 60_000;

/** Reads the key and its company on every request, with no cache, so that a revocation takes effect at once. */
export const authenticate: MiddlewareHandler<ApiEnvironment> = async (http, next) => {
  const key = http.req.header('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!key) throw new DomainError('unauthenticated', { message: 'Send the API key as "Authorization: Bearer KEY"' });

  const context = await loadApiContext(http.var.serverContext, key);
  http.set('context', context);
  await recordKeyUse(context);
  await next();
};

export function requireScope(scope: ApiScope): MiddlewareHandler<ApiEnvironment> {
  return (http, next) => {
    if (http.var.context.apiKey.scopes.includes(scope)) return next();
    throw new DomainError('permissionDenied', { message: `The API key lacks the ${scope} scope` });
  };
}

async function loadApiContext(context: ServerContext, key: string): Promise<ApiContext> {
  const lookup = (await getApiKeyLookupReference(context, key).get()).data();
  if (!lookup) throw new DomainError('unauthenticated', { message: 'The API key is not valid' });

  const [companySnapshot, apiKeySnapshot] = await readAll(context, [
    getCompanies(context).doc(lookup.companyId),
    getCollection(context, lookup.companyId, 'apiKeys').doc(lookup.apiKeyId),
  ]);
  const company = companySnapshot.data();
  const apiKey = apiKeySnapshot.data();
  if (!company || company.status === 'closed') {
    throw new DomainError('unauthenticated', { message: "The API key's company is closed" });
  }
  if (!apiKey || apiKey.revoked) throw new DomainError('unauthenticated', { message: 'The API key was revoked' });
  return { ...context, company, apiKey, actor: toActor(apiKey) };
}

/** The role only sets the key's units, since owners have them all. Scopes decide what it may do. */
function toActor({ id, name, unitIds }: ApiKey): Actor {
  return unitIds ? { id, name, role: 'manager', unitIds } : { id, name, role: 'owner', unitIds: [] };
}

async function recordKeyUse(context: ApiContext): Promise<void> {
  const now = context.getNow();
  const isRecent = ({ lastUsedAt }: ApiKey): boolean =>
    lastUsedAt !== null && now.getTime() - Date.parse(lastUsedAt) < LAST_USE_INTERVAL_MS;
  if (isRecent(context.apiKey)) return;

  await runAtomically(context, async (write) => {
    const snapshot = await getCollection(context, context.company.id, 'apiKeys').doc(context.apiKey.id).get();
    if (!isRecent(requireData(snapshot))) write.update(snapshot, { lastUsedAt: now.toISOString() });
  });
}
