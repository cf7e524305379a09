import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import {
  CREDIT_SALE,
  FIRST_DUE_INSTANT,
  LAST_DUE_INSTANT,
  listAlertKinds,
  listEntries,
  listEntryRows,
  listReceivableStatuses,
  readAllDocuments,
} from './saleFixtures';

const server = await setUpTestServer();
let company: TestCompany;
let saleId: string;

const providerRef = 'sale-1';
const APPROVAL = { type: 'sale.approved', providerRef, ...CREDIT_SALE } as const;
const REFUND = { type: 'sale.refunded', providerRef } as const;
const CHARGEBACK = { type: 'sale.chargeback', providerRef, disputeId: 'dispute-1' } as const;
const DISPUTE_WON = { ...CHARGEBACK, type: 'sale.disputeWon' } as const;

beforeEach(async () => {
  company = await createTestCompany(server);
  ({ saleId } = await company.sendSale({ ...CREDIT_SALE, providerRef }));
  server.clock.advance(60_000);
});

afterEach(async () => {
  expect(await company.verifyLedger()).toEqual([]);
});

async function settleAt(instant: string): Promise<void> {
  server.clock.set(instant);
  await company.settle();
}

async function listStatuses(): Promise<string[]> {
  return (await company.get('sales', saleId)).history.map((change) => change.status);
}

test('withholds every receivable of a sale refunded before settlement', async () => {
  await company.applyEvent(REFUND);
  await settleAt(LAST_DUE_INSTANT);

  expect(await listReceivableStatuses(company, saleId)).toEqual(['withheld', 'withheld', 'withheld']);
  expect((await listEntryRows(company, saleId)).slice(0, 2)).toEqual([
    ['refund', -30_000, -30_000, 0],
    ['refundFee', 1197, 1197, 0],
  ]);
  expect(await company.getAvailableCents()).toBe(0);
  expect(await listAlertKinds(company)).toEqual(['saleRefunded']);
});

test('debits only the settled installment of a sale charged back between installments', async () => {
  await settleAt(FIRST_DUE_INSTANT);

  await company.applyEvent(CHARGEBACK);

  expect((await listEntryRows(company, saleId)).slice(0, 2)).toEqual([
    ['refund', -30_000, -20_000, -10_000],
    ['refundFee', 1197, 798, 399],
  ]);
  expect((await listEntries(company, saleId))[0]?.details.isChargeback).toBe(true);
  expect(await company.getAvailableCents()).toBe(0);
  expect(await listAlertKinds(company)).toEqual(['chargeback']);
});

test('makes the balance negative when the charged-back money was already withdrawn', async () => {
  await settleAt(LAST_DUE_INSTANT);
  const withdrawal = { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 20_000, pixKey: null };
  await company.owner.call('requestWithdrawal', withdrawal);

  await company.applyEvent(CHARGEBACK);

  expect(await company.getAvailableCents()).toBe(-20_000);
});

test("counts a refund on the day it is received, and leaves the sale's day unchanged", async () => {
  const [saleDay] = await company.list('salesSummaries');
  server.clock.set('2027-01-13T15:00:00.000Z');

  await company.applyEvent({ ...REFUND, occurredAt: '2027-01-11T16:00:00.000Z' });

  expect(await company.list('salesSummaries')).toMatchObject([
    saleDay,
    { period: '2027-01-13', totals: { none: { credit: { refundedCount: 1, refundedCents: 30_000 } } } },
  ]);
});

test('mirrors the reversal when the dispute is won', async () => {
  await settleAt(FIRST_DUE_INSTANT);
  await company.applyEvent(CHARGEBACK);

  await company.applyEvent(DISPUTE_WON);

  expect((await listEntryRows(company, saleId)).slice(0, 2)).toEqual([
    ['reinstatement', 30_000, 20_000, 10_000],
    ['reinstatementFee', -1197, -798, -399],
  ]);
  expect(await listReceivableStatuses(company, saleId)).toEqual(['settled', 'scheduled', 'scheduled']);
  expect(await company.get('sales', saleId)).toMatchObject({ status: 'approved', statusReason: 'disputeWon' });
  expect(await company.getAvailableCents()).toBe(9601);
  expect(await listAlertKinds(company)).toEqual(['chargeback', 'disputeWon']);
});

test('settles the installments that fell due during the dispute', async () => {
  await settleAt(FIRST_DUE_INSTANT);
  await company.applyEvent(CHARGEBACK);
  await settleAt(LAST_DUE_INSTANT);
  await company.applyEvent(DISPUTE_WON);

  await company.settle();

  expect(await company.getAvailableCents()).toBe(28_803);
});

test.each([
  { name: 'a duplicate refund', events: [REFUND], replay: REFUND },
  { name: 'a duplicate chargeback', events: [CHARGEBACK], replay: CHARGEBACK },
  { name: 'a duplicate won dispute', events: [CHARGEBACK, DISPUTE_WON], replay: DISPUTE_WON },
  { name: 'a chargeback replayed after its dispute was won', events: [CHARGEBACK, DISPUTE_WON], replay: CHARGEBACK },
  { name: 'an approval replayed after the refund', events: [REFUND], replay: APPROVAL },
  { name: 'an approval replayed after the chargeback', events: [CHARGEBACK], replay: APPROVAL },
])('changes nothing for $name', async ({ events, replay }) => {
  for (const event of events) await company.applyEvent(event);
  const documents = await readAllDocuments(company);

  await company.applyEvent(replay);

  expect(await readAllDocuments(company)).toEqual(documents);
});

test('reverses and reinstates again for a second dispute', async () => {
  await settleAt(FIRST_DUE_INSTANT);

  for (const disputeId of ['dispute-1', 'dispute-2']) {
    await company.applyEvent({ ...CHARGEBACK, disputeId });
    await company.applyEvent({ ...DISPUTE_WON, disputeId });
  }

  expect(await listStatuses()).toEqual(['approved', 'chargeback', 'approved', 'chargeback', 'approved']);
  expect(await company.getAvailableCents()).toBe(9601);
});

test('stays charged back when a second dispute arrives before the first is won', async () => {
  await company.applyEvent(CHARGEBACK);
  await company.applyEvent({ ...CHARGEBACK, disputeId: 'dispute-2' });

  await company.applyEvent(DISPUTE_WON);

  expect(await listStatuses()).toEqual(['approved', 'chargeback']);
});

test('ends refunded when the refund arrives before the won dispute', async () => {
  await settleAt(FIRST_DUE_INSTANT);

  for (const event of [CHARGEBACK, REFUND, DISPUTE_WON]) await company.applyEvent(event);

  expect(await listStatuses()).toEqual(['approved', 'chargeback', 'refunded']);
  expect(await company.getAvailableCents()).toBe(0);
});

test('does not reinstate a refunded sale when a later dispute is won', async () => {
  for (const event of [REFUND, CHARGEBACK, DISPUTE_WON]) await company.applyEvent(event);

  expect(await listStatuses()).toEqual(['approved', 'refunded']);
});

test('defers a won dispute until its chargeback arrives', async () => {
  expect((await company.sendEvent(DISPUTE_WON)).status).toBe(503);

  await company.applyEvent(CHARGEBACK);
  await company.applyEvent(DISPUTE_WON);

  expect(await listStatuses()).toEqual(['approved', 'chargeback', 'approved']);
});

test.each([REFUND, CHARGEBACK, DISPUTE_WON])('defers $type until its sale arrives', async (event) => {
  expect((await company.sendEvent({ ...event, providerRef: 'unknown' })).status).toBe(503);
});

test('debits once when refunds and chargebacks arrive at once', async () => {
  await settleAt(LAST_DUE_INSTANT);

  await Promise.all([REFUND, CHARGEBACK, REFUND, CHARGEBACK].map((event) => company.applyEvent(event)));

  expect(await company.getAvailableCents()).toBe(0);
  expect(await company.list('alerts')).toHaveLength(1);
});
