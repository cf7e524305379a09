import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { expect, test } from 'vitest';
import { deriveSaleId } from '../../../functions/src/core/ids';
import { retryWebhooks } from '../../../functions/src/integrations/retryWebhooks';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { setUpWebhookReceiver } from '../integrations/webhookReceiver';
import { readAllPages, setUpApi } from './apiClient';

const receiver = await setUpWebhookReceiver();
const server = await setUpTestServer({ WEBHOOK_ALLOWED_ORIGINS: receiver.origin });
const api = await setUpApi(server);

/** The sales share one instant, so that only their IDs order them. */
async function sendSales(company: TestCompany, count: number): Promise<string[]> {
  const events = Array.from({ length: count }, () => ({
    type: 'sale.approved' as const,
    method: 'pix' as const,
    merchantId: company.id,
    occurredAt: server.clock.getNow().toISOString(),
    providerRef: randomUUID(),
    grossCents: 1_000,
  }));
  expect((await server.sendEvents(events)).status).toBe(200);
  return events.map((event) => deriveSaleId(company.id, event.providerRef));
}

test('an integrator creates a charge and verifies the webhook for its payment', async () => {
  server.clock.reset();
  const company = await createTestCompany(server);
  const client = await api.createClient(company);
  const { secret } = await company.owner.call('addWebhookEndpoint', { url: receiver.origin });

  const { id } = (await client.post('/charges', { method: 'pix', amountCents: 5_000, externalReference: '1042' })).body;
  await retryWebhooks(server.context);
  const { providerRef } = await company.get('sales', id);
  await company.applyEvent({ type: 'charge.paid', providerRef, paidCents: 5_000 });
  await retryWebhooks(server.context);

  const sale = (await client.get(`/sales/${id}`)).body;
  expect(sale).toMatchObject({ status: 'approved', externalReference: '1042', netCents: 4_950 });
  expect(receiver.requests.map(({ body, headers }) => new Webhook(secret).verify(body, headers))).toMatchObject([
    { type: 'sale.pending', data: { id } },
    { type: 'sale.approved', data: { ...sale, updatedAt: expect.any(String) } },
  ]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('an integrator pages through 250 sales while new ones arrive, with none lost or repeated', async () => {
  const company = await createTestCompany(server);
  const client = await api.createClient(company);
  const saleIds: string[] = [];
  while (saleIds.length < 250) saleIds.push(...(await sendSales(company, 50)));
  const initialIds = [...saleIds];
  async function sendNewSales(): Promise<void> {
    server.clock.advance(1_000);
    saleIds.push(...(await sendSales(company, 5)));
  }

  const list = await readAllPages(client, '/sales', { limit: '100' }, sendNewSales);
  expect(list.ids.toSorted()).toEqual(initialIds.toSorted());

  const sync = await readAllPages(
    client,
    '/sales',
    { limit: '100', updatedAfter: '1970-01-01T00:00:00Z' },
    sendNewSales,
  );
  expect(sync.ids).toHaveLength(270);
  expect(sync.ids.toSorted()).toEqual(saleIds.toSorted());
  expect(await company.verifyLedger()).toEqual([]);
});
