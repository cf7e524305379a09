import { randomUUID } from 'node:crypto';
import { parseSlipLine } from '@vintem/domain';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { buildPixRequest, buildSlipRequest, createCharge, listSlipPayers, PAYER } from './chargeFixtures';

const server = await setUpTestServer();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

test('creates a pending PIX charge that expires in 30 minutes and moves no money', async () => {
  const sale = await createCharge(company, { ...buildPixRequest(company), description: ' Bolo de fubá ' });

  expect(sale).toMatchObject({
    status: 'pending',
    grossCents: 5000,
    description: 'Bolo de fubá',
    providerRef: expect.stringMatching(/^[0-9a-f]{32}$/),
    charge: { code: expect.stringMatching(/^000201/), expiresAt: '2027-01-11T15:30:00.000Z' },
  });
  expect((await company.getCompany()).firstSteps.chargeCreated).toBe(true);
  expect(await company.list('statementEntries')).toEqual([]);
});

test('moves a slip due on a Saturday to Monday, and expires it when Tuesday ends', async () => {
  const { charge } = await createCharge(company, { ...buildSlipRequest(company), dueDate: '2027-01-16' });

  expect(charge).toMatchObject({ dueDate: '2027-01-18', expiresAt: '2027-01-20T03:00:00.000Z' });
  expect(parseSlipLine(charge?.code ?? '', '2027-01-11')).toMatchObject({
    data: { amountCents: 5000, dueDate: '2027-01-18' },
  });
});

test("sends the payer to the provider, and keeps neither the payer's tax ID nor address", async () => {
  const sale = await createCharge(company, buildSlipRequest(company));

  const { charges } = await server.provider.getState(company.id);
  expect(charges[sale.providerRef]).toMatchObject({ payer: { taxId: '52998224725', postalCode: '01310100' } });
  expect(sale.charge).toMatchObject({ payerName: 'Marina Costa', payerTaxIdDisplay: '•••.982.247-••' });
  expect(JSON.stringify(sale)).not.toMatch(/52998224725|Paulista/);
  expect(await listSlipPayers(company)).toEqual([]);
});

test('creates one slip for concurrent calls with one key', async () => {
  const request = buildSlipRequest(company);

  const replies = await Promise.all([1, 2, 3].map(() => company.owner.call('createCharge', request)));

  expect(new Set(replies.map((reply) => reply.saleId)).size).toBe(1);
  expect(await company.list('sales')).toMatchObject([{ charge: { code: expect.any(String) } }]);
  expect(Object.keys((await server.provider.getState(company.id)).charges)).toHaveLength(1);
});

test('answers a retry with the first charge, even after its due date', async () => {
  const request = buildSlipRequest(company);
  const sale = await createCharge(company, request);
  server.clock.set('2027-02-01T15:00:00.000Z');

  expect(await createCharge(company, request)).toEqual(sale);
});

test.each([{ amountCents: 5001 }, { payer: { ...PAYER, address: 'Rua Augusta, 5' } }])(
  'refuses a used key with %o',
  async (changes) => {
    const request = buildSlipRequest(company);
    await createCharge(company, request);

    await expect(createCharge(company, { ...request, ...changes })).rejects.toMatchObject({
      code: 'idempotencyConflict',
    });
  },
);

test.each(['dropRequest', 'loseReply'] as const)(
  'shows the slip after %s, and issues its line later',
  async (fault) => {
    await server.provider.queueBehavior(company.id, 'charge', { fault });

    const sale = await createCharge(company, buildSlipRequest(company));

    expect(sale).toMatchObject({ status: 'pending', charge: { code: null } });
    expect(await listSlipPayers(company)).toMatchObject([{ encryptedPayer: expect.stringMatching(/^\d+:[\w+/=]+$/) }]);

    await company.owner.call('issueChargeCode', { saleId: sale.id });

    expect((await company.get('sales', sale.id)).charge?.code).toMatch(/^\d{47}$/);
    expect(await listSlipPayers(company)).toEqual([]);
  },
);

test('reports that the provider is still unavailable', async () => {
  await server.provider.queueBehavior(company.id, 'charge', { fault: 'dropRequest' });
  await server.provider.queueBehavior(company.id, 'charge', { fault: 'dropRequest' });
  const sale = await createCharge(company);

  await expect(company.owner.call('issueChargeCode', { saleId: sale.id })).rejects.toMatchObject({
    code: 'providerUnavailable',
  });
});

test('issues no code for an expired charge', async () => {
  await server.provider.queueBehavior(company.id, 'charge', { fault: 'dropRequest' });
  const sale = await createCharge(company);
  server.clock.set('2027-01-11T15:30:00.000Z');

  await expect(company.owner.call('issueChargeCode', { saleId: sale.id })).rejects.toMatchObject({
    code: 'chargeNotPending',
  });
});

test.each([
  { changes: { dueDate: '2027-01-10' }, code: 'dueDateInPast', param: 'dueDate' },
  { changes: { dueDate: '2028-01-12' }, code: 'dueDateTooFar', param: 'dueDate' },
  { changes: { amountCents: 100_000_001 }, code: 'amountAboveLimit', param: 'amountCents' },
  { changes: { payer: { ...PAYER, postalCode: '0131' } }, code: 'invalidPostalCode', param: 'payer.postalCode' },
  { changes: { unitId: randomUUID() }, code: 'notFound', param: null },
])('refuses with $code and stores nothing', async ({ changes, code, param }) => {
  await expect(createCharge(company, { ...buildSlipRequest(company), ...changes })).rejects.toMatchObject({
    code,
    param,
  });
  expect(await company.list('sales')).toEqual([]);
});

test('refuses an amount that the fee would consume, and tells the operator no figure', async () => {
  const operator = await company.addMember('operator');

  await expect(operator.call('createCharge', { ...buildSlipRequest(company), amountCents: 349 })).rejects.toMatchObject(
    { code: 'amountBelowFee', message: expect.not.stringMatching(/\d/) },
  );
});

test('lets an operator charge in their own unit only', async () => {
  const { unitId } = await company.owner.call('addUnit', { name: 'Centro' });
  const operator = await company.addMember('operator', [unitId]);

  await operator.call('createCharge', { ...buildPixRequest(company), unitId });

  await expect(operator.call('createCharge', buildPixRequest(company))).rejects.toMatchObject({
    code: 'permissionDenied',
  });
  expect(await company.list('sales')).toMatchObject([{ unitId }]);
});

test('refuses an archived unit', async () => {
  const { unitId } = await company.owner.call('addUnit', { name: 'Centro' });
  await company.owner.call('setUnitArchived', { unitId, isArchived: true });

  await expect(createCharge(company, { ...buildPixRequest(company), unitId })).rejects.toMatchObject({
    code: 'unitArchived',
  });
});

test('refuses a company that is not active', async () => {
  const pendingCompany = await createTestCompany(server, { status: 'pending' });

  await expect(createCharge(pendingCompany)).rejects.toMatchObject({ code: 'companyNotActive' });
});
