import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { setUpApi } from './apiClient';

const server = await setUpTestServer();
const api = await setUpApi(server);
const company = await createTestCompany(server);
const client = await api.createClient(company);

const payer = {
  name: 'Maria Dias',
  taxId: '529.982.247-25',
  postalCode: '01310-100',
  address: 'Av. Paulista, 1000',
  city: 'São Paulo',
  state: 'sp',
};
const slip = { method: 'slip', dueDate: '2027-01-16', payer };

function buildRequest(overrides: object = {}) {
  return { method: 'pix', amountCents: 5_000, externalReference: randomUUID(), ...overrides };
}

async function countSales({ externalReference }: { externalReference: string }): Promise<number> {
  return (await company.list('sales')).filter((sale) => sale.externalReference === externalReference).length;
}

test("creates a PIX charge in the key's only unit", async () => {
  const { status, body } = await client.post('/charges', buildRequest({ externalReference: 'order-1' }));

  expect(status).toBe(201);
  expect(body).toEqual({
    id: expect.any(String),
    object: 'charge',
    status: 'pending',
    statusReason: null,
    method: 'pix',
    amountCents: 5_000,
    code: expect.stringMatching(/^000201/),
    expiresAt: '2027-01-11T15:30:00.000Z',
    dueDate: null,
    payerName: null,
    unitId: company.unitId,
    description: null,
    externalReference: 'order-1',
    createdAt: '2027-01-11T15:00:00.000Z',
    approvedAt: null,
    updatedAt: expect.any(String),
  });
  expect((await client.get(`/charges/${body.id}`)).body).toEqual(body);
});

test('creates a slip due on the next banking day', async () => {
  expect((await client.post('/charges', buildRequest(slip))).body).toMatchObject({
    code: expect.stringMatching(/^\d{47}$/),
    dueDate: '2027-01-18',
    payerName: 'Maria Dias',
  });
});

test('requires unitId from a key with several units', async () => {
  const { post } = await api.createClient(await createTestCompany(server, { unitNames: ['Centro', 'Praia'] }));

  expect((await post('/charges', buildRequest())).body.error).toMatchObject({ code: 'required', param: 'unitId' });
});

test.each([
  [{ amountCents: 50.5 }, 'invalidAmount', 'amountCents: must be a positive integer number of cents'],
  [{ amountCents: 100_000_001 }, 'amountAboveLimit', 'amountCents: must be at most 100000000'],
  [{ status: 'approved' }, 'invalidRequest', 'status is not a known parameter'],
  [{ method: 'credit' }, 'invalidRequest', expect.stringMatching(/^method: .*pix/)],
  [
    { ...slip, payer: { ...payer, taxId: '529.982.247-26' } },
    'invalidCpf',
    'payer.taxId: must be a CPF with valid check digits',
  ],
])('refuses %j', async (overrides, code, message) => {
  expect(await client.post('/charges', buildRequest(overrides))).toMatchObject({
    status: 400,
    body: { error: { code, message } },
  });
});

test('cancels a pending charge, audited under the key', async () => {
  const { id } = (await client.post('/charges', buildRequest())).body;

  expect((await client.post(`/charges/${id}/cancel`)).body).toMatchObject({
    status: 'expired',
    statusReason: 'canceled',
  });
  expect((await company.list('auditEvents')).filter((event) => event.target === id)).toMatchObject([
    { action: 'charge.canceled', userId: client.apiKeyId, userName: 'ERP' },
  ]);
});

test('cancels on a POST with no body and no Content-Length, as curl sends it', async () => {
  const { id } = (await client.post('/charges', buildRequest())).body;
  const request = createRequest(`${api.url}/charges/${id}/cancel`, { method: 'POST', agent: false });
  request.setHeader('authorization', `Bearer ${client.key}`);
  request.removeHeader('content-length');
  request.removeHeader('transfer-encoding');
  const [response] = await once(request.end(), 'response');

  expect(response.resume().statusCode).toBe(200);
});

test('accepts a chunked body', async () => {
  const response = await fetch(`${api.url}/charges`, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.key}`, 'content-type': 'application/json' },
    body: new Blob([JSON.stringify(buildRequest())]).stream(),
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({ object: 'charge', status: 'pending' });
});

test('answers 409 to canceling a paid charge', async () => {
  const { id } = (await client.post('/charges', buildRequest())).body;
  const { providerRef } = await company.get('sales', id);
  await company.applyEvent({ type: 'charge.paid', providerRef, paidCents: 5_000 });

  expect(await client.post(`/charges/${id}/cancel`)).toMatchObject({
    status: 409,
    body: { error: { code: 'chargeNotPending' } },
  });
  expect(await company.verifyLedger()).toEqual([]);
});

test('answers 404 for a sale that is not a charge', async () => {
  const { saleId } = await company.sendSale();

  expect((await client.get(`/charges/${saleId}`)).status).toBe(404);
  expect(await company.verifyLedger()).toEqual([]);
});

test('replays the first reply to the same body in any key order', async () => {
  const [request, key] = [buildRequest(), randomUUID()];
  const first = await client.post('/charges', request, key);
  await client.post(`/charges/${first.body.id}/cancel`);
  const second = await client.post('/charges', Object.fromEntries(Object.entries(request).reverse()), key);

  expect(second).toMatchObject({ status: 201, body: first.body });
  expect([first, second].map((reply) => reply.headers.get('idempotent-replayed'))).toEqual([null, 'true']);
});

test('answers 409 to a used key with another body or path', async () => {
  const key = randomUUID();
  const { id } = (await client.post('/charges', buildRequest(), key)).body;
  const conflict = { status: 409, body: { error: { code: 'idempotencyConflict', param: 'Idempotency-Key' } } };

  expect(await client.post('/charges', buildRequest(), key)).toMatchObject(conflict);
  expect(await client.post(`/charges/${id}/cancel`, undefined, key)).toMatchObject(conflict);
});

test('creates one charge for concurrent duplicates, and gives each the same reply', async () => {
  const [request, key] = [buildRequest(slip), randomUUID()];
  const replies = await Promise.all(Array.from({ length: 8 }, () => client.post('/charges', request, key)));

  expect(replies.filter((reply) => reply.status !== 201)).toEqual([]);
  expect(new Set(replies.map((reply) => JSON.stringify(reply.body))).size).toBe(1);
  expect(await countSales(request)).toBe(1);
});

test('accepts one of two concurrent bodies under a key', async () => {
  const key = randomUUID();
  const replies = await Promise.all([1, 2].map(() => client.post('/charges', buildRequest(), key)));

  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
});

test('keeps the idempotency keys of two API keys apart', async () => {
  const [request, key] = [buildRequest(), randomUUID()];
  await client.post('/charges', request, key);
  await (await api.createClient(company)).post('/charges', request, key);

  expect(await countSales(request)).toBe(2);
});

test('frees the key of a refused request', async () => {
  const key = randomUUID();
  const refused = await client.post('/charges', buildRequest({ ...slip, dueDate: '2027-01-01' }), key);

  expect(refused.body.error).toMatchObject({ code: 'dueDateInPast', param: 'dueDate' });
  expect((await client.post('/charges', buildRequest(slip), key)).status).toBe(201);
});

test('refuses an Idempotency-Key over 255 characters', async () => {
  expect(await client.post('/charges', buildRequest(), 'k'.repeat(256))).toMatchObject({ status: 400 });
});

test.each(['dropRequest', 'loseReply'] as const)('completes the same charge on a retry after %s', async (fault) => {
  const [request, key] = [buildRequest(), randomUUID()];
  await server.provider.queueBehavior(company.id, 'charge', { fault });

  const failure = await client.post('/charges', request, key);
  expect(failure).toMatchObject({ status: 503, body: { error: { code: 'providerUnavailable' } } });
  expect(failure.headers.get('retry-after')).toBe('2');

  const { status, body } = await client.post('/charges', request, key);
  expect([status, body.code]).toEqual([201, expect.stringMatching(/^000201/)]);
  expect(failure.body.error.message).toContain(body.id);
  expect(await countSales(request)).toBe(1);
});
