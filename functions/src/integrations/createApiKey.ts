import { randomBytes, randomUUID } from 'node:crypto';
import { apiScopes, DomainError, MAX_API_KEYS } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import type { Handler } from '../callables/handler';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { assertCompanyWritable } from '../core/access';
import type { ActorContext } from '../core/context';
import { getCollection, readAll } from '../core/references';
import { getApiKeyLookupReference } from './apiKeyLookup';

const KEY_BYTES = 32;
const PREFIX_LENGTH = 12;

export const createApiKey: Handler<'createApiKey'> = async (context, request) => {
  const unitIds = request.unitIds && [...new Set(request.unitIds)];
  await assertUnitsExist(context, unitIds ?? []);

  const companyId = context.company.id;
  const apiKeys = getCollection(context, companyId, 'apiKeys');
  const apiKeyId = randomUUID();
  const key = `vtm_${randomBytes(KEY_BYTES).toString('hex')}`;

  await runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const activeKeys = await apiKeys.where('revoked', '==', false).count().get();
    if (activeKeys.data().count >= MAX_API_KEYS) {
      throw new DomainError('apiKeyLimitReached', { message: `A company has at most ${MAX_API_KEYS} active keys` });
    }

    write.create(apiKeys.doc(apiKeyId), {
      id: apiKeyId,
      companyId,
      name: request.name,
      prefix: key.slice(0, PREFIX_LENGTH),
      scopes: apiScopes.filter((scope) => scope === 'read' || request.scopes.includes(scope)),
      unitIds,
      revoked: false,
      lastUsedAt: null,
      createdAt: context.getNow().toISOString(),
    });
    write.create(getApiKeyLookupReference(context, key), { companyId, apiKeyId });
    writeAudit(write, context, { action: 'apiKey.created', target: apiKeyId, targetLabel: request.name });
  });
  return { apiKeyId, key };
};

async function assertUnitsExist(context: ActorContext, unitIds: string[]): Promise<void> {
  const units = getCollection(context, context.company.id, 'units');
  const snapshots = await readAll(
    context,
    unitIds.map((unitId) => units.doc(unitId)),
  );
  const missing = snapshots.find((snapshot) => !snapshot.exists);
  if (missing) throw new DomainError('notFound', { message: `No unit ${missing.id}`, param: 'unitIds' });
}
