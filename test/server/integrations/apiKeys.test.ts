import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';

const server = await setUpTestServer();
const company = await createTestCompany(server);
const request = { name: 'ERP', scopes: [], unitIds: null };

test('returns the key once, and stores only its prefix and hash', async () => {
  const { apiKeyId, key } = await company.owner.call('createApiKey', { ...request, scopes: ['charges', 'charges'] });
  const apiKey = await company.get('apiKeys', apiKeyId);
  const lookups = await server.context.firestore.collection('apiKeyHashes').get();
  const stored = [apiKey, lookups.docs.map((lookup) => [lookup.id, lookup.data()]), await company.list('auditEvents')];

  expect(key).toMatch(/^vtm_[\da-f]{64}$/);
  expect(apiKey).toMatchObject({ prefix: key.slice(0, 12), scopes: ['read', 'charges'], lastUsedAt: null });
  expect(JSON.stringify([stored, server.logs])).not.toContain(key.slice(12));
});

test('audits a creation and a repeated revocation once each', async () => {
  const { apiKeyId } = await company.owner.call('createApiKey', request);
  await company.owner.call('revokeApiKey', { apiKeyId });
  await company.owner.call('revokeApiKey', { apiKeyId });

  const events = (await company.list('auditEvents')).filter((event) => event.target === apiKeyId);
  expect(events.map((event) => `${event.action} ${event.targetLabel}`).sort()).toEqual([
    'apiKey.created ERP',
    'apiKey.revoked ERP',
  ]);
});

test('refuses a manager', async () => {
  const manager = await company.addMember('manager');

  await expect(manager.call('createApiKey', request)).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('refuses an unknown unit', async () => {
  await expect(company.owner.call('createApiKey', { ...request, unitIds: [randomUUID()] })).rejects.toMatchObject({
    code: 'notFound',
    param: 'unitIds',
  });
});

test("does not revoke another company's key", async () => {
  const { apiKeyId } = await company.owner.call('createApiKey', request);
  const other = await createTestCompany(server);

  await expect(other.owner.call('revokeApiKey', { apiKeyId })).rejects.toMatchObject({ code: 'notFound' });
});

test('keeps to 20 active keys under concurrent calls, and a revocation frees one', async () => {
  const { owner } = await createTestCompany(server);
  const { apiKeyId } = await owner.call('createApiKey', request);
  for (let index = 0; index < 17; index += 1) await owner.call('createApiKey', request);

  const results = await Promise.allSettled([1, 2, 3, 4].map(() => owner.call('createApiKey', request)));
  const errorCodes = results.flatMap((result) => (result.status === 'rejected' ? [result.reason.code] : []));
  expect(errorCodes).toEqual(['apiKeyLimitReached', 'apiKeyLimitReached']);

  await owner.call('revokeApiKey', { apiKeyId });
  await expect(owner.call('createApiKey', request)).resolves.toHaveProperty('key');
});
