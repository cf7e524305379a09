import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { getCollection } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { readAllPages, setUpApi } from './apiClient';

const EPOCH = '1970-01-01T00:00:00Z';

const server = await setUpTestServer();
const api = await setUpApi(server);

async function createFixture() {
  const company = await createTestCompany(server);
  return { company, client: await api.createClient(company) };
}

test('lists a changed sale again, and not the unchanged ones', async () => {
  const { company, client } = await createFixture();
  const { saleId, providerRef } = await company.sendSale();
  const { updatedAt } = (await client.get(`/sales/${(await company.sendSale()).saleId}`)).body;
  await company.applyEvent({ type: 'sale.refunded', providerRef });

  expect((await client.get('/sales', { updatedAfter: updatedAt })).body.data).toMatchObject([
    { id: saleId, status: 'refunded' },
  ]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('reaches a sale that changes between pages', async () => {
  const { company, client } = await createFixture();
  const [first, second] = [await company.sendSale(), await company.sendSale()];
  const refundFirst = () => company.applyEvent({ type: 'sale.refunded', providerRef: first.providerRef });

  const { ids } = await readAllPages(client, '/sales', { updatedAfter: EPOCH, limit: '1' }, refundFirst);
  expect(ids).toEqual([first.saleId, second.saleId, first.saleId]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('reaches a write that commits after a sync, with a timestamp from before it', async () => {
  const { company, client } = await createFixture();
  const { updatedAt } = (await client.get(`/sales/${(await company.sendSale()).saleId}`)).body;
  const { nextUpdatedAfter } = await readAllPages(client, '/sales', { updatedAfter: EPOCH });

  // The emulator cannot delay a commit, so the test dates this one 60 seconds back.
  const { saleId } = await company.sendSale();
  await getCollection(server.context, company.id, 'sales')
    .doc(saleId)
    .update('updatedAt', Timestamp.fromMillis(Date.parse(updatedAt) - 60_000));

  expect((await readAllPages(client, '/sales', { updatedAfter: nextUpdatedAfter })).ids).toContain(saleId);
  expect(await company.verifyLedger()).toEqual([]);
});

test("keeps the first page's nextUpdatedAfter on later pages", async () => {
  const { company, client } = await createFixture();
  await company.owner.call('addUnit', { name: 'Praia' });
  const first = (await client.get('/units', { limit: '1' })).body;
  await company.owner.call('addUnit', { name: 'Feira' });

  expect((await client.get('/units', { cursor: first.nextCursor })).body.nextUpdatedAfter).toBe(first.nextUpdatedAfter);
});
