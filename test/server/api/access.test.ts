import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { consumeQuota } from '../../../functions/src/api/rateLimit';
import { getCompanies } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { readReply, setUpApi } from './apiClient';

const server = await setUpTestServer();
const api = await setUpApi(server);
const company = await createTestCompany(server, { unitNames: ['Centro', 'Praia'] });
const [firstUnitId, secondUnitId = ''] = company.unitIds;
const client = await api.createClient(company);
const charge = { method: 'pix', amountCents: 5_000, unitId: firstUnitId };

test.each(['', 'Basic dXNlcg==', 'Bearer vtm_unknown'])(
  'answers 401 to the authorization "%s"',
  async (authorization) => {
    const { status, headers, body } = await readReply(await fetch(`${api.url}/sales`, { headers: { authorization } }));

    expect([status, headers.get('www-authenticate')]).toEqual([401, 'Bearer']);
    expect(body).toEqual({
      error: {
        code: 'unauthenticated',
        message: expect.any(String),
        param: null,
        requestId: headers.get('request-id'),
      },
    });
  },
);

test('refuses a key on the request after its revocation', async () => {
  const { apiKeyId, get } = await api.createClient(company);
  expect((await get('/units')).status).toBe(200);

  await company.owner.call('revokeApiKey', { apiKeyId });
  expect(await get('/units')).toMatchObject({ status: 401, body: { error: { message: 'The API key was revoked' } } });
});

test("lets a suspended company's key read only, and refuses a closed company's", async () => {
  const other = await createTestCompany(server);
  const { get, post } = await api.createClient(other);

  await other.applyEvent({ type: 'merchant.suspended', reason: 'Em análise' });
  expect((await get('/sales')).status).toBe(200);
  expect(await post('/charges', { method: 'pix', amountCents: 5_000 })).toMatchObject({
    status: 403,
    body: { error: { code: 'companyNotActive' } },
  });

  await getCompanies(server.context).doc(other.id).update({ status: 'closed' });
  expect((await get('/sales')).status).toBe(401);
});

test.each([
  { scope: 'reconcile', path: '/charges' },
  { scope: 'reconcile', path: `/charges/${randomUUID()}/cancel` },
  { scope: 'charges', path: '/statement-entries/reconcile' },
] as const)('answers 403 to a key with only $scope on another write', async ({ scope, path }) => {
  const { post } = await api.createClient(company, { scopes: [scope] });

  expect(await post(path, charge)).toMatchObject({ status: 403, body: { error: { code: 'permissionDenied' } } });
});

test.each(['company', 'unit'])("answers 404 to another %s's IDs", async (kind) => {
  const { get, post } = await (kind === 'unit'
    ? api.createClient(company, { unitIds: [secondUnitId] })
    : api.createClient(await createTestCompany(server)));
  const { saleId } = await company.sendSale();
  const { id: chargeId } = (await client.post('/charges', charge)).body;
  const [receivable] = await company.list('receivables');
  const [entry] = await company.list('statementEntries');

  const replies = await Promise.all([
    get(`/sales/${saleId}`),
    get(`/receivables/${receivable?.id}`),
    get(`/charges/${chargeId}`),
    get('/sales', { unitId: firstUnitId }),
    post(`/charges/${chargeId}/cancel`),
    post('/charges', charge),
    post('/statement-entries/reconcile', { entryIds: [entry?.id], reconciled: true }),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 404, 404, 404, 404]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('records the last use at most once a minute', async () => {
  const { apiKeyId, get } = await api.createClient(company);
  async function getLastUseAfter(durationMs: number): Promise<string | null> {
    server.clock.advance(durationMs);
    await get('/units');
    return (await company.get('apiKeys', apiKeyId)).lastUsedAt;
  }

  expect(await getLastUseAfter(0)).toBe('2027-01-11T15:00:00.000Z');
  expect(await getLastUseAfter(59_000)).toBe('2027-01-11T15:00:00.000Z');
  expect(await getLastUseAfter(1_000)).toBe('2027-01-11T15:01:00.000Z');
});

test('serves 50 concurrent requests of one key', async () => {
  const { get } = await api.createClient(company);
  const replies = await Promise.all(Array.from({ length: 50 }, () => get('/fee-rules')));

  expect(replies.filter((reply) => reply.status !== 200)).toEqual([]);
});

test('admits exactly 600 requests of a key in a minute', async () => {
  const { apiKeyId, get } = await api.createClient(company);
  server.clock.set('2027-01-11T15:00:15.000Z');
  const consume = () =>
    consumeQuota(server.context, { id: apiKeyId, companyId: company.id }, server.clock.getNow().getTime());
  const results: boolean[] = [];
  while (results.length < 616) results.push(...(await Promise.all(Array.from({ length: 8 }, consume))));
  expect(results.filter(Boolean)).toHaveLength(600);

  const { status, headers, body } = await get('/units');
  expect([status, headers.get('retry-after'), body.error.code]).toEqual([429, '45', 'rateLimited']);
  expect((await client.get('/units')).status).toBe(200);

  server.clock.advance(45_000);
  expect((await get('/units')).status).toBe(200);
});

test.each([
  { status: 400, code: 'invalidRequest', contentType: 'application/json', body: '{"method":' },
  { status: 413, code: 'payloadTooLarge', contentType: 'application/json', body: ' '.repeat(1024 * 1024 + 1) },
  { status: 415, code: 'unsupportedMediaType', contentType: 'application/x-www-form-urlencoded', body: 'method=pix' },
])('answers $status $code to an unreadable body', async ({ status, code, contentType, body }) => {
  const reply = await client.send('/charges', { method: 'POST', body, headers: { 'content-type': contentType } });

  expect(reply).toMatchObject({ status, body: { error: { code } } });
});

test.each(['/withdrawals', '/sales/42'])('answers 404 to %s', async (path) => {
  expect(await client.get(path)).toMatchObject({ status: 404, body: { error: { code: 'notFound' } } });
});
