import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestCompany } from '../../support/TestCompany';
import {
  buildWithdrawal,
  finishPayout,
  getUnitId,
  listAlerts,
  listPaidCents,
  overdrawUnit,
  setUpFundedCompanies,
} from './payoutFixtures';

const server = await setUpTestServer();
const createFundedCompany = setUpFundedCompanies(server);

/** A PIX sale of R$ 100,00, whose net of R$ 99,01 is in the balance. */
async function sendSettledSale(company: TestCompany) {
  const sale = await company.sendSale({ occurredAt: '2027-01-04T15:00:00.000Z' });
  await company.settle();
  return sale;
}

function refundSale(company: TestCompany, saleId: string, idempotencyKey = randomUUID()) {
  return company.owner.call('refundSale', { idempotencyKey, saleId });
}

test('refunds the gross and debits the settled net', async () => {
  const company = await createFundedCompany(1_000);
  const { saleId, providerRef } = await sendSettledSale(company);

  const { saleRefundId } = await refundSale(company, saleId);

  expect(await company.get('saleRefunds', saleRefundId)).toMatchObject({ status: 'paid', saleId, amountCents: 10_000 });
  expect(await company.get('sales', saleId)).toMatchObject({ status: 'refunded' });
  expect(await company.getAvailableCents()).toBe(1_000);
  expect((await company.list('auditEvents')).filter((event) => event.action === 'sale.refundRequested')).toMatchObject([
    { target: saleId, userId: company.owner.id, amountCents: 10_000 },
  ]);
  expect((await server.provider.getState(company.id)).payouts).toMatchObject([
    { id: saleRefundId, order: { kind: 'refund', amountCents: 10_000, saleProviderRef: providerRef } },
  ]);
});

test('a replay returns the refund and pays nothing more', async () => {
  const company = await createFundedCompany();
  const { saleId } = await company.sendSale();
  const idempotencyKey = randomUUID();
  await refundSale(company, saleId, idempotencyKey);

  expect(await refundSale(company, saleId, idempotencyKey)).toEqual({ saleRefundId: idempotencyKey });
  expect(await listPaidCents(company)).toEqual([10_000]);
});

test('an unsettled sale needs no balance, also in a negative unit', async () => {
  const company = await createFundedCompany();
  await overdrawUnit(company, company.unitId, 2_000);
  const { saleId } = await company.sendSale();

  await refundSale(company, saleId);

  expect(await company.get('sales', saleId)).toMatchObject({ status: 'refunded' });
  expect(await company.getAvailableCents()).toBe(-2_000);
});

describe('refuses', () => {
  test('a sale whose settled net exceeds the balance', async () => {
    const company = await createFundedCompany();
    const { saleId } = await sendSettledSale(company);
    await company.owner.call('requestWithdrawal', buildWithdrawal(company, { amountCents: 100 }));

    await expect(refundSale(company, saleId)).rejects.toMatchObject({ code: 'insufficientBalance' });
    expect(await company.get('sales', saleId)).toMatchObject({ status: 'approved' });
  });

  test("a sale whose settled net exceeds the company's total", async () => {
    const company = await createFundedCompany(0, 0);
    const { saleId } = await sendSettledSale(company);
    await overdrawUnit(company, getUnitId(company, 1), 100);

    await expect(refundSale(company, saleId)).rejects.toMatchObject({ code: 'insufficientBalance' });
  });

  test('a transfer, a refunded sale, an old sale and an unknown one, each with its code', async () => {
    const company = await createFundedCompany();
    const transfer = await company.sendSale({ method: 'transfer' });
    const refunded = await company.sendSale();
    await refundSale(company, refunded.saleId);
    const old = await company.sendSale({ occurredAt: '2026-10-12T15:00:00.000Z' });

    await expect(refundSale(company, transfer.saleId)).rejects.toMatchObject({ code: 'saleNotRefundable' });
    await expect(refundSale(company, refunded.saleId)).rejects.toMatchObject({ code: 'saleNotRefundable' });
    await expect(refundSale(company, old.saleId)).rejects.toMatchObject({ code: 'refundWindowClosed' });
    await expect(refundSale(company, randomUUID())).rejects.toMatchObject({ code: 'notFound' });
    expect(await listPaidCents(company)).toEqual([10_000]);
  });

  test('a suspended company', async () => {
    const company = await createFundedCompany();
    const { saleId } = await company.sendSale();
    await company.applyEvent({ type: 'merchant.suspended', reason: 'Revisão cadastral' });

    await expect(refundSale(company, saleId)).rejects.toMatchObject({ code: 'companyNotActive' });
  });
});

describe('a refund in progress', () => {
  async function startRefund() {
    const company = await createFundedCompany();
    const sale = await sendSettledSale(company);
    await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
    const { saleRefundId } = await refundSale(company, sale.saleId);
    return { company, ...sale, payout: { kind: 'refund', payoutId: saleRefundId } as const };
  }

  test.each(['paid', 'failed'] as const)('is marked on the sale until it ends %s', async (status) => {
    const { company, saleId, payout } = await startRefund();
    expect(await company.get('sales', saleId)).toMatchObject({ status: 'refunded', isRefundInProgress: true });

    await finishPayout(company, { ...payout, status });

    expect(await company.get('sales', saleId)).toMatchObject({ isRefundInProgress: false });
  });

  test('that fails reinstates the sale once and raises an alert', async () => {
    const { company, saleId, payout } = await startRefund();
    const event = await server.provider.finishPayout(company.id, { ...payout, status: 'failed' });

    await Promise.all([company.applyEvent(event), company.applyEvent(event)]);

    expect(await company.get('sales', saleId)).toMatchObject({ status: 'approved', statusReason: 'refundFailed' });
    expect(await company.getAvailableCents()).toBe(9_901);
    expect(await listAlerts(company, 'refundFailed')).toMatchObject([{ content: { saleId, grossCents: 10_000 } }]);
  });

  test('that fails can be tried again, and its repeated event leaves the second refund alone', async () => {
    const { company, saleId, payout } = await startRefund();
    await finishPayout(company, { ...payout, status: 'failed' });

    await refundSale(company, saleId);
    await finishPayout(company, { ...payout, status: 'failed' });

    expect(await company.get('sales', saleId)).toMatchObject({ status: 'refunded' });
    expect(await company.getAvailableCents()).toBe(0);
    expect(await listPaidCents(company)).toEqual([10_000]);
  });

  test.each([
    ['sale.refunded', 'paid'],
    ['sale.refunded', 'failed'],
    ['sale.chargeback', 'paid'],
    ['sale.chargeback', 'failed'],
  ] as const)('that meets %s and ends %s debits the money exactly once', async (type, status) => {
    const { company, saleId, providerRef, payout } = await startRefund();

    await company.applyEvent(type === 'sale.refunded' ? { type, providerRef } : { type, providerRef, disputeId: 'd1' });
    await finishPayout(company, { ...payout, status });

    expect((await company.get('sales', saleId)).status).toMatch(/^(refunded|chargeback)$/);
    expect(await company.getAvailableCents()).toBe(0);
  });

  test.each([
    ['paid', 'refunded', 0],
    ['failed', 'approved', 9_901],
  ] as const)('that ends %s during a dispute leaves the sale %s when it is won', async (status, saleStatus, cents) => {
    const { company, saleId, providerRef, payout } = await startRefund();
    await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: 'd1' });
    await finishPayout(company, { ...payout, status });

    await company.applyEvent({ type: 'sale.disputeWon', providerRef, disputeId: 'd1' });

    expect(await company.get('sales', saleId)).toMatchObject({ status: saleStatus });
    expect(await company.getAvailableCents()).toBe(cents);
  });
});
