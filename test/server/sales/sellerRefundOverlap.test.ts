import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type CompanyEvent, type TestCompany } from '../../support/TestCompany';
import { CREDIT_SALE, FIRST_DUE_INSTANT, runBeforeNextCommit } from './saleFixtures';

const server = await setUpTestServer();
let company: TestCompany;
let saleId: string;
let saleRefundId: string;

const providerRef = 'sale-1';
const CHARGEBACK = { type: 'sale.chargeback', providerRef, disputeId: 'dispute-1' } as const;
const DISPUTE_WON = { ...CHARGEBACK, type: 'sale.disputeWon' } as const;

// One installment of 96,01 is settled, and the seller's refund, which has reserved it, is in progress.
beforeEach(async () => {
  company = await createTestCompany(server);
  ({ saleId } = await company.sendSale({ ...CREDIT_SALE, providerRef }));
  server.clock.set(FIRST_DUE_INSTANT);
  await company.settle();
  await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
  ({ saleRefundId } = await company.owner.call('refundSale', { idempotencyKey: randomUUID(), saleId }));
});

afterEach(async () => {
  expect(await company.verifyLedger()).toEqual([]);
});

function failRefund(): Promise<CompanyEvent> {
  return server.provider.finishPayout(company.id, { kind: 'refund', payoutId: saleRefundId, status: 'failed' });
}

async function getOutcome(): Promise<{ status: string; availableCents: number }> {
  return { status: (await company.get('sales', saleId)).status, availableCents: await company.getAvailableCents() };
}

test('reinstates the sale when the refund fails', async () => {
  await company.applyEvent(await failRefund());

  expect(await getOutcome()).toEqual({ status: 'approved', availableCents: 9601 });
});

test('keeps the sale refunded when the provider refunds it and the refund then fails', async () => {
  await company.applyEvent({ type: 'sale.refunded', providerRef });
  await company.applyEvent(await failRefund());

  expect(await getOutcome()).toEqual({ status: 'refunded', availableCents: 0 });
});

test('turns the sale into a chargeback when one arrives and the refund then fails', async () => {
  await company.applyEvent(CHARGEBACK);
  await company.applyEvent(await failRefund());

  expect(await getOutcome()).toEqual({ status: 'chargeback', availableCents: 0 });
});

test("sees a chargeback that commits between the failure's reads and its commit", async () => {
  const failure = await failRefund();
  runBeforeNextCommit(() => company.applyEvent(CHARGEBACK));

  await company.applyEvent(failure);

  expect(await getOutcome()).toEqual({ status: 'chargeback', availableCents: 0 });
});

test('keeps the sale refunded when a dispute is won while the refund stands', async () => {
  await company.applyEvent(CHARGEBACK);
  await company.applyEvent(DISPUTE_WON);

  expect(await getOutcome()).toEqual({ status: 'refunded', availableCents: 0 });
});

test('reinstates the sale once the refund has failed and the dispute is won', async () => {
  for (const event of [CHARGEBACK, await failRefund(), DISPUTE_WON]) await company.applyEvent(event);

  expect(await getOutcome()).toEqual({ status: 'approved', availableCents: 9601 });
});
