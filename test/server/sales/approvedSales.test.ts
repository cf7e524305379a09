import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { STANDARD_FEE_RULES } from '../../fakeProvider/feeTable';
import { setUpTestServer, TEST_START } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { CREDIT_SALE, listEntries, listEntryRows, listReceivables, readAllDocuments } from './saleFixtures';

const server = await setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

afterEach(async () => {
  vi.restoreAllMocks();
  expect(await company.verifyLedger()).toEqual([]);
});

test('stores a card sale with its references and no fee field', async () => {
  const { deviceId, serial } = await company.addDevice();
  const references = { cardBrand: 'Visa', cardLast4: '4821', nsu: '000123', authorizationCode: 'A1B2C3' };

  const { saleId } = await company.sendSale({ ...CREDIT_SALE, ...references, deviceSerial: serial });

  const sale = await company.get('sales', saleId);
  expect(sale).toMatchObject({
    ...references,
    deviceId,
    status: 'approved',
    approvedAt: TEST_START,
    settleDate: '2027-01-12',
    searchTerms: ['cents:30000', 'digits:123', 'digits:4821'],
  });
  expect(Object.keys(sale).filter((field) => /fee|net/i.test(field))).toEqual([]);
  expect((await company.get('devices', deviceId)).lastSeenAt).toBe(TEST_START);
});

test('splits 300,00 in 3 installments into a fee of 11,97 and three receivables of 96,01', async () => {
  const { saleId } = await company.sendSale(CREDIT_SALE);

  expect(await company.get('saleFees', saleId)).toMatchObject({ feeRateBp: 399, feeCents: 1197, netCents: 28_803 });
  expect(await listReceivables(company, saleId)).toMatchObject([
    { netCents: 9601, feeCents: 399, dueDate: '2027-01-12', status: 'scheduled' },
    { netCents: 9601, feeCents: 399, dueDate: '2027-02-11', status: 'scheduled' },
    { netCents: 9601, feeCents: 399, dueDate: '2027-03-15', nominalDueDate: '2027-03-13', status: 'scheduled' },
  ]);
});

test('posts the sale entry above its fee entry', async () => {
  const { saleId } = await company.sendSale(CREDIT_SALE);

  expect(await listEntryRows(company, saleId)).toEqual([
    ['sale', 30_000, 30_000, 0],
    ['fee', -1197, -1197, 0],
  ]);
  expect((await listEntries(company, saleId))[0]?.details).toMatchObject({ feeCents: 1197, netCents: 28_803 });
});

test('posts no fee entry for a zero fee', async () => {
  const { saleId } = await company.sendSale({ method: 'transfer' });

  expect(await listEntryRows(company, saleId)).toEqual([['sale', 10_000, 10_000, 0]]);
});

test('takes one round of reads and one commit, and reads no summary or balance', async () => {
  const { serial } = await company.addDevice();
  const getAll = vi.spyOn(server.context.firestore, 'getAll');
  const batch = vi.spyOn(server.context.firestore, 'batch');

  await company.sendSale({ ...CREDIT_SALE, deviceSerial: serial });

  expect(getAll.mock.calls).toMatchObject([
    ['companies', 'sales', 'feeRules', 'devices'].map((id) => ({ parent: { id } })),
  ]);
  expect(batch).toHaveBeenCalledOnce();
});

test('counts a sale at 23:30 in São Paulo on that day, although the UTC date is the next', async () => {
  server.clock.set('2027-01-12T02:30:00.000Z');

  const { saleId } = await company.sendSale();

  expect(await company.get('sales', saleId)).toMatchObject({ saoPauloDate: '2027-01-11', settleDate: '2027-01-12' });
  expect(await company.list('salesSummaries')).toMatchObject([
    { period: '2027-01-11', hourlyCents: { none: { 23: 10_000 } } },
  ]);
});

test('schedules a sale on the Friday before Carnival for Ash Wednesday', async () => {
  server.clock.set('2027-02-05T15:00:00.000Z');

  const { saleId } = await company.sendSale();

  expect(await listReceivables(company, saleId)).toMatchObject([
    { nominalDueDate: '2027-02-06', dueDate: '2027-02-10' },
  ]);
});

test('schedules the first installment for D+30 on the standard plan', async () => {
  company = await createTestCompany(server, { settlementPlan: 'd30' });

  const { saleId } = await company.sendSale();

  expect((await company.get('sales', saleId)).settleDate).toBe('2027-02-10');
});

test('dates a late event at its own instant', async () => {
  const { saleId } = await company.sendSale({ occurredAt: '2027-01-07T10:00:00-03:00' });

  expect((await company.get('sales', saleId)).approvedAt).toBe('2027-01-07T13:00:00.000Z');
});

test('dates a future event now', async () => {
  const { saleId } = await company.sendSale({ occurredAt: '2027-06-01T12:00:00.000Z' });

  expect((await company.get('sales', saleId)).approvedAt).toBe(TEST_START);
});

test('caps the fee at the gross amount', async () => {
  const { saleId } = await company.sendSale({ method: 'slip', grossCents: 200 });

  expect(await company.get('saleFees', saleId)).toMatchObject({ fixedCents: 349, feeCents: 200, netCents: 0 });
});

test('books money above the limit of a charge', async () => {
  const { saleId } = await company.sendSale({ grossCents: 250_000_000 });

  expect((await company.get('saleFees', saleId)).netCents).toBe(247_525_000);
});

test.each([
  { name: 'no unit', unitId: null },
  { name: 'an unknown unit', unitId: randomUUID() },
])('gives the first unit a sale with $name', async ({ unitId }) => {
  const { saleId } = await company.sendSale({ unitId });

  expect((await company.get('sales', saleId)).unitId).toBe(company.unitId);
});

test("gives a sale to its device's unit, whatever unit the event names", async () => {
  const { unitId } = await company.owner.call('addUnit', { name: 'Centro' });
  const { serial } = await company.addDevice({ unitId });

  const { saleId } = await company.sendSale({ deviceSerial: serial, unitId: company.unitId });

  expect((await company.get('sales', saleId)).unitId).toBe(unitId);
});

test('keeps the fee of a past sale after a fee change', async () => {
  const earlierSale = await company.sendSale();
  server.clock.advance(1000);
  const feeRules = STANDARD_FEE_RULES.map((rule) => ({ ...rule, rateBp: 500 }));
  await company.applyEvent({ type: 'merchant.feesChanged', feeRules });

  const laterSale = await company.sendSale();

  expect((await company.get('saleFees', earlierSale.saleId)).feeCents).toBe(99);
  expect((await company.get('saleFees', laterSale.saleId)).feeCents).toBe(500);
});

test('charges the former fee on a sale whose event arrives after a fee change', async () => {
  const occurredAt = server.clock.getNow().toISOString();
  server.clock.advance(1000);
  const feeRules = STANDARD_FEE_RULES.map((rule) => ({ ...rule, rateBp: 500 }));
  await company.applyEvent({ type: 'merchant.feesChanged', feeRules });

  const { saleId } = await company.sendSale({ occurredAt });

  expect((await company.get('saleFees', saleId)).feeCents).toBe(99);
});

test('defers a sale until its fee rule exists', async () => {
  company = await createTestCompany(server, { status: 'pending' });
  const event = { type: 'sale.approved', providerRef: 'early', method: 'pix', grossCents: 10_000 } as const;

  expect(await company.sendEvent(event)).toMatchObject({ status: 503, body: { results: [{ decision: 'retry' }] } });
  expect(await company.list('sales')).toEqual([]);

  await company.applyEvent({ type: 'merchant.approved', settlementPlan: 'd1', feeRules: STANDARD_FEE_RULES });
  await company.applyEvent(event);
  expect(await company.list('saleFees')).toMatchObject([{ feeCents: 99 }]);
});

test('acknowledges a duplicate and changes nothing', async () => {
  const { providerRef } = await company.sendSale(CREDIT_SALE);
  const documents = await readAllDocuments(company);

  const reply = await company.sendEvent({ type: 'sale.approved', providerRef, ...CREDIT_SALE });

  expect(reply).toEqual({ status: 200, body: { results: [{ decision: 'accepted' }] } });
  expect(await readAllDocuments(company)).toEqual(documents);
});

test('keeps exact totals when 20 sales of one device arrive at once, each of them twice', async () => {
  const { deviceId, serial } = await company.addDevice();

  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      company.sendSale({ ...CREDIT_SALE, providerRef: `sale-${index % 20}`, deviceSerial: serial }),
    ),
  );

  expect(await company.list('salesSummaries')).toMatchObject([
    { totals: { [deviceId]: { credit: { approvedCount: 20, approvedCents: 600_000 } } } },
  ]);
  expect(await company.list('receivables')).toHaveLength(60);
});
