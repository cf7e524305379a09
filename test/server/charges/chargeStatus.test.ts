import type { Sale } from '@vintem/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { saleJobs } from '../../../functions/src/sales';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { readAllDocuments, runBeforeNextCommit } from '../sales/saleFixtures';
import { buildSlipRequest, createCharge, listSlipPayers } from './chargeFixtures';

const server = await setUpTestServer();
let company: TestCompany;
let charge: Sale;

const PIX_EXPIRY = '2027-01-11T15:30:00.000Z';

beforeEach(async () => {
  company = await createTestCompany(server);
  charge = await createCharge(company);
});

afterEach(async () => {
  expect(await company.verifyLedger()).toEqual([]);
});

function payCharge(paidCents = 5000): Promise<void> {
  return company.applyEvent({ type: 'charge.paid', providerRef: charge.providerRef, paidCents, endToEndId: 'E123' });
}

async function cancelCharge(): Promise<void> {
  await company.owner.call('cancelCharge', { saleId: charge.id });
}

async function runExpiryJobAt(instant: string): Promise<void> {
  server.clock.set(instant);
  await saleJobs.expireCharges.run(server.context);
}

async function listStatuses(): Promise<string[]> {
  return (await company.get('sales', charge.id)).history.map((change) => change.status);
}

test('approves a paid charge and books its fee', async () => {
  await payCharge();

  expect(await company.get('sales', charge.id)).toMatchObject({ status: 'approved', endToEndId: 'E123' });
  expect(await company.get('saleFees', charge.id)).toMatchObject({ feeCents: 50, netCents: 4950 });
});

test('books the amount actually paid', async () => {
  await payCharge(5200);

  expect(await company.get('sales', charge.id)).toMatchObject({ grossCents: 5200, searchTerms: ['cents:5200'] });
  expect((await company.get('saleFees', charge.id)).netCents).toBe(5149);
});

test('books a payment once when it arrives three times at once and again later', async () => {
  await Promise.all([payCharge(), payCharge(), payCharge()]);
  const documents = await readAllDocuments(company);

  await payCharge();

  expect(await listStatuses()).toEqual(['pending', 'approved']);
  expect(await readAllDocuments(company)).toEqual(documents);
});

test("approves a charge on a sale.approved event with the charge's providerRef", async () => {
  await company.sendSale({ providerRef: charge.providerRef, grossCents: 5000 });

  expect(await listStatuses()).toEqual(['pending', 'approved']);
});

test('books a payment to a suspended company', async () => {
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Em análise' });

  await payCharge();

  expect(await listStatuses()).toEqual(['pending', 'approved']);
});

test('defers the payment of an unknown charge', async () => {
  const reply = await company.sendEvent({ type: 'charge.paid', providerRef: 'unknown', paidCents: 5000 });

  expect(reply.status).toBe(503);
});

test('defers a refund that precedes the payment', async () => {
  const reply = await company.sendEvent({ type: 'sale.refunded', providerRef: charge.providerRef });

  expect(reply.status).toBe(503);
  expect(await listStatuses()).toEqual(['pending']);
});

test('expires a PIX charge at 30 minutes and not before', async () => {
  await runExpiryJobAt('2027-01-11T15:29:59.999Z');
  expect(await listStatuses()).toEqual(['pending']);

  await runExpiryJobAt(PIX_EXPIRY);
  expect(await company.get('sales', charge.id)).toMatchObject({ status: 'expired', statusReason: 'timedOut' });
});

test('records the instant of expiry when the job is late', async () => {
  await runExpiryJobAt('2027-01-14T15:00:00.000Z');

  expect((await company.get('sales', charge.id)).history.at(-1)?.at).toBe(PIX_EXPIRY);
});

test('expires a slip when the day after its due date ends, and deletes its payer', async () => {
  await server.provider.queueBehavior(company.id, 'charge', { fault: 'dropRequest' });
  charge = await createCharge(company, buildSlipRequest(company));

  await runExpiryJobAt('2027-01-22T02:59:59.999Z');
  expect(await listStatuses()).toEqual(['pending']);

  await runExpiryJobAt('2027-01-22T03:00:00.000Z');
  expect(await listStatuses()).toEqual(['pending', 'expired']);
  expect(await listSlipPayers(company)).toEqual([]);
});

test('approves an expired charge on the date of its late payment', async () => {
  await runExpiryJobAt('2027-01-13T15:00:00.000Z');

  await payCharge();

  expect(await listStatuses()).toEqual(['pending', 'expired', 'approved']);
  expect(await company.get('sales', charge.id)).toMatchObject({
    statusReason: null,
    saoPauloDate: '2027-01-13',
    settleDate: '2027-01-14',
  });
});

test('does not expire a charge that is paid during the job', async () => {
  charge = await createCharge(company, { ...buildSlipRequest(company), dueDate: '2027-01-12' });
  await runExpiryJobAt(PIX_EXPIRY);
  runBeforeNextCommit(payCharge);

  await runExpiryJobAt('2027-01-14T03:00:00.000Z');

  expect(await listStatuses()).toEqual(['pending', 'approved']);
});

test('cancels a charge at the provider, with one audit event for two calls', async () => {
  await cancelCharge();
  await cancelCharge();

  expect(await company.get('sales', charge.id)).toMatchObject({ status: 'expired', statusReason: 'canceled' });
  expect((await server.provider.getState(company.id)).charges[charge.providerRef]?.isCanceled).toBe(true);
  expect((await company.list('auditEvents')).filter((event) => event.action === 'charge.canceled')).toHaveLength(1);
});

test('leaves the charge pending when the provider does not confirm the cancellation', async () => {
  await server.provider.queueBehavior(company.id, 'charge', { fault: 'dropRequest' });

  await expect(cancelCharge()).rejects.toMatchObject({ code: 'providerUnavailable' });
  expect(await listStatuses()).toEqual(['pending']);
});

test('refuses to cancel a charge that is paid during the call', async () => {
  runBeforeNextCommit(payCharge);

  await expect(cancelCharge()).rejects.toMatchObject({ code: 'chargeNotPending' });
  expect(await listStatuses()).toEqual(['pending', 'approved']);
});

test('refuses to cancel a paid charge', async () => {
  await payCharge();

  await expect(cancelCharge()).rejects.toMatchObject({ code: 'chargeNotPending' });
});

test('approves a canceled charge that was paid anyway', async () => {
  await cancelCharge();

  await payCharge();

  expect(await listStatuses()).toEqual(['pending', 'expired', 'approved']);
});

test.each(['cancelCharge', 'issueChargeCode'] as const)("refuses %s for another unit's charge", async (operation) => {
  const { unitId } = await company.owner.call('addUnit', { name: 'Centro' });
  const operator = await company.addMember('operator', [unitId]);

  await expect(operator.call(operation, { saleId: charge.id })).rejects.toMatchObject({ code: 'permissionDenied' });
});
