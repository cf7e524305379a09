import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildSignedRequest } from '../../fakeProvider/signEvents';
import { setUpTestServer, TEST_START } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { readAllDocuments } from '../sales/saleFixtures';

const server = await setUpTestServer();
const company = await createTestCompany(server);

function buildSaleEvent(changes: object = {}): object {
  const envelope = { type: 'sale.approved', merchantId: company.id, occurredAt: TEST_START };
  return { ...envelope, providerRef: randomUUID(), method: 'debit', grossCents: 5000, ...changes };
}

function buildBody(...events: object[]): string {
  return JSON.stringify({ events });
}

async function sendRequest(request: RequestInit): Promise<{ status: number; body: unknown }> {
  const response = await server.webhook.request('/', request);
  return { status: response.status, body: await response.json() };
}

async function expectRejection(request: RequestInit, expectedReply: object): Promise<void> {
  const documents = await readAllDocuments(company);
  expect(await sendRequest(request)).toMatchObject(expectedReply);
  expect(await readAllDocuments(company)).toEqual(documents);
}

const body = buildBody(buildSaleEvent());

test.each([
  { name: 'no signature', request: { method: 'POST', body } },
  { name: 'another secret', request: buildSignedRequest(body, { secret: `whsec_${btoa('another secret')}` }) },
  { name: 'a changed body', request: { ...buildSignedRequest(body), body: body.replace('debit', 'pix') } },
  { name: 'a stale signature', request: buildSignedRequest(body, { signedAt: new Date(Date.now() - 3_600_000) }) },
])('answers 401 to $name and changes nothing', async ({ request }) => {
  await expectRejection(request, { status: 401 });
});

test.each([
  { changes: { grossCents: 10.5 }, field: 'grossCents' },
  { changes: { grossCents: -1 }, field: 'grossCents' },
  { changes: { method: 'cash' }, field: 'method' },
  { changes: { installments: 2 }, field: 'installments' },
  { changes: { cardLast4: '4111111111111111' }, field: 'cardLast4' },
  { changes: { occurredAt: '11/01/2027' }, field: 'occurredAt' },
  { changes: { merchantId: 'a/b' }, field: 'merchantId' },
  { changes: { type: 'sale.unknown' }, field: 'type' },
])('answers 400 naming $field for $changes, and applies no event of the request', async ({ changes, field }) => {
  const request = buildSignedRequest(buildBody(buildSaleEvent(), buildSaleEvent(changes)));

  await expectRejection(request, { status: 400, body: { param: `events.1.${field}` } });
});

test.each(['{"events": [', '', 'null', '{"events": []}'])('answers 400 to the body %j', async (text) => {
  await expectRejection(buildSignedRequest(text), { status: 400 });
});

test('answers 413 to a body above 1 MB', async () => {
  const request = buildSignedRequest(buildBody(buildSaleEvent({ padding: 'x'.repeat(1024 * 1024) })));

  await expectRejection(request, { status: 413 });
});

test('applies the other events of a request in which one must be retried', async () => {
  const request = buildSignedRequest(buildBody(buildSaleEvent({ merchantId: randomUUID() }), buildSaleEvent()));

  expect(await sendRequest(request)).toMatchObject({
    status: 503,
    body: { results: [{ decision: 'retry' }, { decision: 'accepted' }] },
  });
  expect(await company.verifyLedger()).toEqual([]);
});

test('answers 200 to a replayed request and changes nothing', async () => {
  const request = buildSignedRequest(buildBody(buildSaleEvent()));
  await sendRequest(request);
  const documents = await readAllDocuments(company);

  expect(await sendRequest(request)).toEqual({ status: 200, body: { results: [{ decision: 'accepted' }] } });
  expect(await readAllDocuments(company)).toEqual(documents);
  expect(await company.verifyLedger()).toEqual([]);
});
