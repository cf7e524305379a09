import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { afterEach, expect, test } from 'vitest';
import { webhookEventSchema } from '../../../functions/src/api/schemas/webhookEvent';
import { deliverWebhook } from '../../../functions/src/integrations/deliverWebhook';
import { retryWebhooks } from '../../../functions/src/integrations/retryWebhooks';
import { setUpTestServer } from '../../support/setUpTestServer';
import { COMPANY_PIX_KEY, createTestCompany } from '../../support/TestCompany';
import { setUpWebhookReceiver } from './webhookReceiver';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const receiver = await setUpWebhookReceiver();
const server = await setUpTestServer({ WEBHOOK_ALLOWED_ORIGINS: receiver.origin });
const company = await createTestCompany(server);

afterEach(async () => {
  for (const { id } of await company.list('webhookEndpoints')) {
    await company.owner.call('removeWebhookEndpoint', { endpointId: id });
  }
});

function addEndpoint(path = '/hooks') {
  return company.owner.call('addWebhookEndpoint', { url: `${receiver.origin}${path}` });
}

async function enqueueTestEvent() {
  const { endpointId, secret } = await addEndpoint();
  await company.owner.call('sendTestWebhook', { endpointId });
  const delivery = (await company.list('webhookDeliveries')).find((candidate) => candidate.endpointId === endpointId);
  const deliveryId = delivery?.id ?? '';
  return { endpointId, secret, deliveryId, getDelivery: () => company.get('webhookDeliveries', deliveryId) };
}

function respondWith(statusCode: number): void {
  receiver.respond = (response) => response.writeHead(statusCode).end();
}

function listReceivedEvents() {
  return receiver.requests.map(({ body }) => webhookEventSchema.parse(JSON.parse(body)));
}

test('signs an event in the Standard Webhooks format', async () => {
  server.clock.reset();
  const { secret, deliveryId, getDelivery } = await enqueueTestEvent();
  await deliverWebhook(server.context, company.id, deliveryId);

  expect(receiver.requests.map(({ body, headers }) => new Webhook(secret).verify(body, headers))).toEqual([
    { id: deliveryId, type: 'test', companyId: company.id, timestamp: expect.any(String), data: {} },
  ]);
  expect(await getDelivery()).toMatchObject({ status: 'delivered', attemptCount: 1, lastStatusCode: 204 });
});

test('stores the secret encrypted, and deletes it with the endpoint', async () => {
  const { endpointId, secret } = await addEndpoint();
  const reference = server.context.firestore.doc(`companies/${company.id}/webhookSecrets/${endpointId}`);
  const stored = [(await reference.get()).data(), await company.get('webhookEndpoints', endpointId)];
  expect(JSON.stringify(stored)).not.toContain(secret.slice('whsec_'.length));

  await company.owner.call('removeWebhookEndpoint', { endpointId });
  expect((await reference.get()).exists).toBe(false);
  expect((await company.getCompany()).webhookEndpointIds).toEqual([]);
});

test('audits an endpoint by its host alone', async () => {
  const { endpointId } = await addEndpoint('/hooks?token=private');

  expect((await company.list('auditEvents')).filter((event) => event.target === endpointId)).toMatchObject([
    { action: 'webhook.added', targetLabel: `127.0.0.1:${receiver.port}` },
  ]);
});

test('refuses a repeated URL', async () => {
  await addEndpoint();

  await expect(addEndpoint()).rejects.toMatchObject({ code: 'webhookAlreadyAdded', param: 'url' });
});

test('refuses a sixth endpoint', async () => {
  await Promise.all([1, 2, 3, 4, 5].map((index) => addEndpoint(`/${index}`)));

  await expect(addEndpoint('/6')).rejects.toMatchObject({ code: 'webhookLimitReached' });
});

test('sends a test event only to the chosen endpoint', async () => {
  await addEndpoint('/other');
  await enqueueTestEvent();
  await retryWebhooks(server.context);

  expect(receiver.requests.map((request) => request.path)).toEqual(['/hooks']);
});

test('sends once when triggers and the job race', async () => {
  const { deliveryId } = await enqueueTestEvent();
  const runTrigger = () => deliverWebhook(server.context, company.id, deliveryId);
  await Promise.all([runTrigger(), runTrigger(), runTrigger(), retryWebhooks(server.context)]);

  expect(receiver.requests).toHaveLength(1);
});

test('retries after the backoff, under the same ID', async () => {
  const { deliveryId, getDelivery } = await enqueueTestEvent();
  respondWith(500);
  await retryWebhooks(server.context);
  await retryWebhooks(server.context);
  expect(await getDelivery()).toMatchObject({
    status: 'pending',
    attemptCount: 1,
    lastStatusCode: 500,
    nextAttemptAt: '2027-01-11T15:01:00.000Z',
  });

  respondWith(200);
  server.clock.advance(MINUTE_MS);
  await retryWebhooks(server.context);
  expect(await getDelivery()).toMatchObject({ status: 'delivered', attemptCount: 2, nextAttemptAt: null });
  expect(receiver.requests.map((request) => request.headers['webhook-id'])).toEqual([deliveryId, deliveryId]);
});

test('records no status code for a dropped connection', async () => {
  const { getDelivery } = await enqueueTestEvent();
  receiver.respond = (response) => response.destroy();
  await retryWebhooks(server.context);

  expect(await getDelivery()).toMatchObject({ status: 'pending', attemptCount: 1, lastStatusCode: null });
});

test('takes over an unfinished attempt when its lease expires, and ignores its late outcome', async () => {
  const { deliveryId, getDelivery } = await enqueueTestEvent();
  const heldResponse = new Promise<Parameters<typeof receiver.respond>[0]>((resolve) => (receiver.respond = resolve));
  const firstAttempt = deliverWebhook(server.context, company.id, deliveryId);
  const response = await heldResponse;

  respondWith(200);
  server.clock.advance(MINUTE_MS);
  await retryWebhooks(server.context);
  response.writeHead(500).end();
  await firstAttempt;

  expect(await getDelivery()).toMatchObject({ status: 'delivered', attemptCount: 2, lastStatusCode: 200 });
});

test('fails after 3 days, and can then be resent', async () => {
  const { deliveryId, getDelivery } = await enqueueTestEvent();
  respondWith(503);
  server.clock.advance(3 * DAY_MS);
  await retryWebhooks(server.context);
  expect(await getDelivery()).toMatchObject({ status: 'failed', nextAttemptAt: null });

  respondWith(200);
  await company.owner.call('resendWebhookDelivery', { deliveryId });
  expect(await getDelivery()).toMatchObject({ status: 'delivered', attemptCount: 2 });
});

test('sends nothing to a removed endpoint', async () => {
  const { endpointId, deliveryId, getDelivery } = await enqueueTestEvent();
  await company.owner.call('removeWebhookEndpoint', { endpointId });
  await retryWebhooks(server.context);

  expect(await getDelivery()).toMatchObject({ status: 'failed', attemptCount: 0 });
  await expect(company.owner.call('resendWebhookDelivery', { deliveryId })).rejects.toMatchObject({ code: 'notFound' });
  expect(receiver.connectionCount).toBe(0);
});

test('records a sale without contacting the endpoint, and announces a duplicate event once', async () => {
  await addEndpoint();
  const { saleId, providerRef } = await company.sendSale();
  await company.sendSale({ providerRef });
  expect(receiver.connectionCount).toBe(0);

  await retryWebhooks(server.context);
  expect(listReceivedEvents()).toMatchObject([
    { type: 'sale.approved', data: { id: saleId, object: 'sale', grossCents: 10_000, feeCents: 99, netCents: 9_901 } },
  ]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('announces a settlement and a payout', async () => {
  await addEndpoint();
  await company.fund(5_000);
  const payoutId = randomUUID();
  await company.owner.call('requestWithdrawal', {
    idempotencyKey: payoutId,
    unitId: company.unitId,
    amountCents: 4_000,
    pixKey: COMPANY_PIX_KEY,
    actionCode: null,
  });
  await retryWebhooks(server.context);

  const dataByType = Object.fromEntries(listReceivedEvents().map((event) => [event.type, event.data]));
  expect(dataByType).toMatchObject({
    'receivable.settled': { object: 'receivable', status: 'settled', netCents: 5_000 },
    'payout.requested': { id: payoutId, kind: 'withdrawal', amountCents: 4_000 },
    'payout.paid': { id: payoutId, status: 'paid' },
  });
  expect(JSON.stringify(receiver.requests)).not.toContain('aurora.example');
  expect(await company.verifyLedger()).toEqual([]);
});
