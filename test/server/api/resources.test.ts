import { expect, test } from 'vitest';
import { deviceSchema, unitSchema } from '../../../functions/src/api/schemas/company';
import { receivableSchema, statementEntrySchema } from '../../../functions/src/api/schemas/ledger';
import { saleSchema } from '../../../functions/src/api/schemas/sales';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { readAllPages, setUpApi } from './apiClient';

const EPOCH = '1970-01-01T00:00:00Z';

const server = await setUpTestServer();
const api = await setUpApi(server);
const company = await createTestCompany(server, { unitNames: ['Centro', 'Praia'] });
const [firstUnitId, secondUnitId = ''] = company.unitIds;
const client = await api.createClient(company);
const unitClient = await api.createClient(company, { unitIds: [secondUnitId] });

const { serial } = await company.addDevice();
await company.addDevice({ unitId: secondUnitId });
await company.fund(7_000, secondUnitId);
const { saleId } = await company.sendSale({
  method: 'credit',
  installments: 3,
  grossCents: 30_000,
  deviceSerial: serial,
});
await client.post('/charges', { method: 'pix', amountCents: 900, unitId: firstUnitId, externalReference: 'order-7' });

const LISTS = [
  { path: '/sales', schema: saleSchema, count: 3 },
  { path: '/receivables', schema: receivableSchema, count: 4 },
  { path: '/statement-entries', schema: statementEntrySchema, count: (await company.list('statementEntries')).length },
  { path: '/units', schema: unitSchema, count: 2 },
  { path: '/devices', schema: deviceSchema, count: 2 },
];

test.each(LISTS)(
  'pages through $path in both orders, with only the documented fields',
  async ({ path, schema, count }) => {
    const { ids } = await readAllPages(client, path, { limit: '1' });
    const sync = await readAllPages(client, path, { limit: '1', updatedAfter: EPOCH });
    const { data } = (await client.get(path)).body;

    expect([ids.length, new Set(ids).size]).toEqual([count, count]);
    expect(sync.ids.toSorted()).toEqual(ids.toSorted());
    expect(data.map((item: unknown) => schema.parse(item))).toEqual(data);
  },
);

test("limits every list to the key's units", async () => {
  for (const { path } of LISTS) {
    for (const reply of [await unitClient.get(path), await unitClient.get(path, { updatedAfter: EPOCH })]) {
      const unitIds = reply.body.data.map((item: { id: string; unitId?: string }) => item.unitId ?? item.id);
      expect(new Set(unitIds), path).toEqual(new Set([secondUnitId]));
    }
  }
});

test('gets a sale with its fee, and its receivables', async () => {
  const receivables = (await client.get('/receivables', { saleId })).body.data;

  expect((await client.get(`/sales/${saleId}`)).body).toMatchObject({
    feeRateBp: 399,
    feeCents: 1_197,
    netCents: 28_803,
  });
  expect(receivables).toMatchObject([1, 2, 3].map((installmentNo) => ({ installmentNo, netCents: 9_601 })));
  expect((await client.get(`/receivables/${receivables[0].id}`)).body).toEqual(receivables[0]);
});

test.each<[string, Record<string, string>, object[]]>([
  ['/sales', { externalReference: 'order-7' }, [{ grossCents: 900, feeCents: null, isCharge: true }]],
  ['/sales', { status: 'approved' }, [{ grossCents: 30_000 }, { grossCents: 7_000 }]],
  ['/sales', { method: 'credit' }, [{ grossCents: 30_000 }]],
  ['/sales', { from: '2027-01-01', to: '2027-01-01' }, [{ grossCents: 7_000 }]],
  ['/receivables', { status: 'settled' }, [{ netCents: 7_000 }]],
  ['/receivables', { from: '2027-01-12', to: '2027-01-12' }, [{ installmentNo: 1, netCents: 9_601 }]],
  ['/statement-entries', { type: 'settlement' }, [{ availableDeltaCents: 7_000 }]],
])('filters %s by %j', async (path, query, expected) => {
  expect((await client.get(path, query)).body.data).toMatchObject(expected);
});

test('names the invalid parameter of a list', async () => {
  const queries: Record<string, string>[] = [
    { limit: '101' },
    { cursor: 'abc' },
    { updatedAfter: '2027-01-10' },
    { updatedAfter: '0000-01-01T00:00:00Z' },
    { updatedAfter: EPOCH, status: 'approved' },
    { from: '2027-01-02', to: '2027-01-01' },
    { updated_after: EPOCH },
  ];
  const replies = await Promise.all(queries.map((query) => client.get('/sales', query)));

  expect(replies.map(({ status, body }) => `${status} ${body.error.param}`)).toEqual([
    '400 limit',
    '400 cursor',
    '400 updatedAfter',
    '400 updatedAfter',
    '400 status',
    '400 to',
    '400 updated_after',
  ]);
});

test('refuses a cursor in another list or with other filters', async () => {
  const { nextCursor: cursor } = (await client.get('/sales', { limit: '1' })).body;

  expect((await client.get('/receivables', { cursor })).body.error.param).toBe('cursor');
  expect((await client.get('/sales', { cursor, method: 'pix' })).body.error.param).toBe('cursor');
});

test("totals the balance of the key's units", async () => {
  expect((await client.get('/balance')).body).toMatchObject({ availableCents: 7_000, units: { length: 2 } });
  expect((await unitClient.get('/balance')).body).toEqual({
    object: 'balance',
    availableCents: 7_000,
    units: [{ unitId: secondUnitId, availableCents: 7_000 }],
  });
});

test('lists the fee rules by method and installments', async () => {
  const { settlementPlan, data } = (await client.get('/fee-rules')).body;

  expect([settlementPlan, data.length]).toEqual(['d1', 16]);
  expect(data[2]).toEqual({ method: 'credit', installments: 3, rateBp: 399, fixedCents: 0 });
});

test('reconciles an entry under the name of the key', async () => {
  const [{ id }] = (await client.get('/statement-entries', { reconciled: 'false' })).body.data;
  const { body } = await client.post('/statement-entries/reconcile', { entryIds: [id], reconciled: true });

  expect(body.data).toMatchObject([{ id, reconciled: true, reconciledAt: '2027-01-11T15:00:00.000Z' }]);
  expect((await client.get('/statement-entries', { reconciled: 'true' })).body.data).toEqual(body.data);
  expect((await company.get('statementEntries', id)).reconciledBy).toEqual({ id: client.apiKeyId, name: 'ERP' });
  expect(await company.verifyLedger()).toEqual([]);
});
