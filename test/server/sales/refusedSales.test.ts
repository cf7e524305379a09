import { afterEach, beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { readAllDocuments } from './saleFixtures';

const server = await setUpTestServer();
let company: TestCompany;

const APPROVAL = { type: 'sale.approved', providerRef: 'sale-1', method: 'debit', grossCents: 5000 } as const;
const DECLINE = { ...APPROVAL, type: 'sale.refused', reason: 'insufficientFunds' } as const;
const VOID_REPLY = { status: 200, body: { results: [{ decision: 'void' }] } };
const ACCEPTED_REPLY = { status: 200, body: { results: [{ decision: 'accepted' }] } };

beforeEach(async () => {
  company = await createTestCompany(server);
});

afterEach(async () => {
  expect(await company.verifyLedger()).toEqual([]);
});

async function addBlockedDevice(): Promise<{ deviceId: string; serial: string }> {
  const device = await company.addDevice();
  await company.owner.call('setDeviceBlocked', { deviceId: device.deviceId, isBlocked: true });
  return device;
}

async function listRefusalAudits(): Promise<object[]> {
  return (await company.list('auditEvents')).filter((event) => event.action === 'sale.refused');
}

test.each(['debit', 'pix'] as const)('voids, audits and alerts a %s sale from a blocked device', async (method) => {
  const { deviceId, serial } = await addBlockedDevice();

  expect(await company.sendEvent({ ...APPROVAL, method, deviceSerial: serial })).toEqual(VOID_REPLY);

  expect(await company.list('sales')).toMatchObject([{ status: 'refused', statusReason: 'deviceBlocked', deviceId }]);
  expect(await listRefusalAudits()).toMatchObject([{ userId: null, targetLabel: 'Caixa 1', amountCents: 5000 }]);
  expect(await company.list('alerts')).toMatchObject([{ content: { kind: 'saleRefused', reason: 'deviceBlocked' } }]);
  expect(await company.list('statementEntries')).toEqual([]);
  expect((await company.get('devices', deviceId)).status).toBe('blocked');
});

test('voids a sale from an unregistered serial, and files it under the first unit', async () => {
  expect(await company.sendEvent({ ...APPROVAL, deviceSerial: 'PB00000000' })).toEqual(VOID_REPLY);

  expect(await company.list('sales')).toMatchObject([
    { statusReason: 'deviceUnregistered', deviceId: null, deviceSerial: 'PB00000000', unitId: company.unitId },
  ]);
  expect(await listRefusalAudits()).toMatchObject([{ targetLabel: 'PB00000000' }]);
});

test('repeats the void decision for a duplicate, even after the device is unblocked', async () => {
  const { deviceId, serial } = await addBlockedDevice();
  await company.applyEvent({ ...APPROVAL, deviceSerial: serial });
  await company.owner.call('setDeviceBlocked', { deviceId, isBlocked: false });
  const documents = await readAllDocuments(company);

  expect(await company.sendEvent({ ...APPROVAL, deviceSerial: serial })).toEqual(VOID_REPLY);
  expect(await readAllDocuments(company)).toEqual(documents);
});

test('repeats the accepted decision for a duplicate, even after the device is blocked', async () => {
  const { deviceId, serial } = await company.addDevice();
  await company.applyEvent({ ...APPROVAL, deviceSerial: serial });
  await company.owner.call('setDeviceBlocked', { deviceId, isBlocked: true });

  expect(await company.sendEvent({ ...APPROVAL, deviceSerial: serial })).toEqual(ACCEPTED_REPLY);
});

test('voids a card sale of a suspended company', async () => {
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Em análise' });

  expect(await company.sendEvent(APPROVAL)).toEqual(VOID_REPLY);
  expect(await company.list('sales')).toMatchObject([{ status: 'refused', statusReason: 'companyNotActive' }]);
});

test.each(['pix', 'slip', 'transfer'] as const)('books a %s payment to a suspended company', async (method) => {
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Em análise' });

  expect(await company.sendEvent({ ...APPROVAL, method })).toEqual(ACCEPTED_REPLY);
  expect(await company.list('sales')).toMatchObject([{ status: 'approved' }]);
});

test('counts and alerts a sale that the issuer declined, once, with no audit event', async () => {
  expect(await company.sendEvent(DECLINE)).toEqual(ACCEPTED_REPLY);
  expect(await company.sendEvent(DECLINE)).toEqual(ACCEPTED_REPLY);

  expect(await company.list('salesSummaries')).toMatchObject([
    { totals: { none: { debit: { refusedCount: 1, refusedCents: 5000 } } } },
  ]);
  expect(await company.list('alerts')).toMatchObject([{ content: { reason: 'insufficientFunds' } }]);
  expect(await listRefusalAudits()).toEqual([]);
});

test('ignores a refusal that follows the approval', async () => {
  await company.applyEvent(APPROVAL);
  const documents = await readAllDocuments(company);

  expect(await company.sendEvent(DECLINE)).toEqual(ACCEPTED_REPLY);
  expect(await readAllDocuments(company)).toEqual(documents);
});

test('voids an approval that follows the refusal', async () => {
  await company.applyEvent(DECLINE);
  const documents = await readAllDocuments(company);

  expect(await company.sendEvent(APPROVAL)).toEqual(VOID_REPLY);
  expect(await readAllDocuments(company)).toEqual(documents);
});

test('acknowledges the refund of a refused sale and changes nothing', async () => {
  await company.applyEvent(DECLINE);
  const documents = await readAllDocuments(company);

  expect(await company.sendEvent({ type: 'sale.refunded', providerRef: 'sale-1' })).toEqual(ACCEPTED_REPLY);
  expect(await readAllDocuments(company)).toEqual(documents);
});
