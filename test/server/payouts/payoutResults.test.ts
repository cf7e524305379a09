import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getCompanies } from '../../../functions/src/core/references';
import { resendPayouts } from '../../../functions/src/payouts/resendPayouts';
import type { Behavior } from '../../fakeProvider/FakeMerchant';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  buildBillPayment,
  buildWithdrawal,
  finishPayout,
  listAlerts,
  listPaidCents,
  setUpFundedCompanies,
} from './payoutFixtures';

const server = await setUpTestServer();
const createFundedCompany = setUpFundedCompanies(server);

/** Withdraws R$ 40,00 from R$ 100,00. */
async function startWithdrawal(behavior: Behavior) {
  const company = await createFundedCompany(10_000);
  await server.provider.queueBehavior(company.id, 'payout', behavior);
  const request = buildWithdrawal(company);
  const { withdrawalId } = await company.owner.call('requestWithdrawal', request);
  const payout = { kind: 'withdrawal', payoutId: withdrawalId } as const;
  return { company, request, payout, getWithdrawal: () => company.get('withdrawals', withdrawalId) };
}

describe('provider results', () => {
  test('a failed reply restores the balance and raises an alert', async () => {
    const { company, getWithdrawal } = await startWithdrawal({ payoutStatus: 'failed' });

    expect(await getWithdrawal()).toMatchObject({ status: 'failed', failReason: 'rejectedByBank' });
    expect(await company.getAvailableCents()).toBe(10_000);
    expect(await listAlerts(company, 'withdrawalFailed')).toMatchObject([
      { recipientId: company.owner.id, content: { amountCents: 4_000, reason: 'rejectedByBank' } },
    ]);
  });

  test('a processing withdrawal stays debited and is paid by an event, with no further call', async () => {
    const { company, payout, getWithdrawal } = await startWithdrawal({ payoutStatus: 'processing' });
    expect(await getWithdrawal()).toMatchObject({ status: 'processing', completedAt: null });

    await finishPayout(company, { ...payout, status: 'paid' });

    expect(await getWithdrawal()).toMatchObject({ status: 'paid', transactionId: expect.any(String) });
    expect(await company.getAvailableCents()).toBe(6_000);
  });

  test.each([
    ['failure', 'processing', 'rejectedByBank'],
    ['return', 'paid', 'returned'],
  ] as const)('a %s event delivered three times restores the money once', async (_, payoutStatus, failReason) => {
    const { company, payout, getWithdrawal } = await startWithdrawal({ payoutStatus });
    const event = await server.provider.finishPayout(company.id, { ...payout, status: 'failed' });

    await Promise.all([company.applyEvent(event), company.applyEvent(event)]);
    await company.applyEvent(event);

    expect(await getWithdrawal()).toMatchObject({ status: 'failed', failReason });
    expect(await company.getAvailableCents()).toBe(10_000);
    expect(await listAlerts(company, 'withdrawalFailed')).toHaveLength(1);
  });

  test.each([
    ['paid', 'processing', 6_000],
    ['failed', 'paid', 10_000],
  ] as const)('a %s withdrawal ignores a stale %s event', async (payoutStatus, staleStatus, expectedCents) => {
    const { company, payout, getWithdrawal } = await startWithdrawal({ payoutStatus });

    await company.applyEvent({ type: 'payout.updated', ...payout, status: staleStatus, providerRef: 'stale' });

    expect(await getWithdrawal()).toMatchObject({ status: payoutStatus });
    expect(await company.getAvailableCents()).toBe(expectedCents);
  });

  test('an event for an unknown payout gets a retryable error', async () => {
    const company = await createFundedCompany();
    const payout = { kind: 'bill', payoutId: randomUUID(), status: 'failed', providerRef: 'unknown' } as const;

    expect(await company.sendEvent({ type: 'payout.updated', ...payout })).toMatchObject({ status: 503 });
  });

  test('each status change enqueues one webhook', async () => {
    const company = await createFundedCompany(10_000);
    await getCompanies(server.context)
      .doc(company.id)
      .update({ webhookEndpointIds: [randomUUID()] });
    await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
    const { withdrawalId } = await company.owner.call('requestWithdrawal', buildWithdrawal(company));

    await resendPayouts(server.context);
    await finishPayout(company, { kind: 'withdrawal', payoutId: withdrawalId, status: 'paid' });

    const eventTypes = (await company.list('webhookDeliveries')).map((delivery) => delivery.eventType);
    expect(eventTypes.sort()).toEqual(['payout.paid', 'payout.processing', 'payout.requested']);
  });
});

describe('unknown results', () => {
  test('a withdrawal whose reply was lost ends paid, once', async () => {
    const { company, getWithdrawal } = await startWithdrawal({ fault: 'loseReply' });
    expect(await getWithdrawal()).toMatchObject({ status: 'requested' });

    await resendPayouts(server.context);
    await resendPayouts(server.context);

    expect(await getWithdrawal()).toMatchObject({ status: 'paid' });
    expect(await company.getAvailableCents()).toBe(6_000);
    expect((await server.provider.getState(company.id)).payouts).toMatchObject([{ requestCount: 2 }]);
  });

  test('a withdrawal that the provider never received is resent under its key until it has a final status', async () => {
    const { company, payout, getWithdrawal } = await startWithdrawal({ fault: 'dropRequest' });
    await server.provider.queueBehavior(company.id, 'payout', { fault: 'dropRequest' });
    await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });

    await resendPayouts(server.context);
    expect(await getWithdrawal()).toMatchObject({ status: 'requested' });
    expect(await company.getAvailableCents()).toBe(6_000);

    await resendPayouts(server.context);
    expect(await getWithdrawal()).toMatchObject({ status: 'processing' });

    await server.provider.finishPayout(company.id, { ...payout, status: 'paid' });
    await resendPayouts(server.context);
    expect(await getWithdrawal()).toMatchObject({ status: 'paid' });
    expect((await server.provider.getState(company.id)).payouts).toMatchObject([{ id: payout.payoutId }]);
  });

  test("the job resolves bills and refunds, and continues past another company's failure", async () => {
    const failing = await startWithdrawal({ fault: 'dropRequest' });
    await server.provider.queueBehavior(failing.company.id, 'payout', { fault: 'dropRequest' });
    const company = await createFundedCompany(10_000);
    const { saleId } = await company.sendSale();
    await server.provider.queueBehavior(company.id, 'payout', { fault: 'dropRequest' });
    await server.provider.queueBehavior(company.id, 'payout', { fault: 'dropRequest' });
    await company.owner.call('payBill', buildBillPayment(company));
    await company.owner.call('refundSale', { idempotencyKey: randomUUID(), saleId });

    await resendPayouts(server.context);

    expect(await failing.getWithdrawal()).toMatchObject({ status: 'requested' });
    expect(await company.list('billPayments')).toMatchObject([{ status: 'paid' }]);
    expect(await company.list('saleRefunds')).toMatchObject([{ status: 'paid' }]);
    expect(await listPaidCents(company)).toEqual([4_000, 10_000]);
  });
});

describe('replays', () => {
  test('a replay resends a withdrawal whose result is unknown', async () => {
    const { company, request, getWithdrawal } = await startWithdrawal({ fault: 'dropRequest' });

    await company.owner.call('requestWithdrawal', request);

    expect(await getWithdrawal()).toMatchObject({ status: 'paid' });
    expect(await listPaidCents(company)).toEqual([4_000]);
  });

  test('a replay of a failed withdrawal returns it and sends nothing', async () => {
    const { company, request } = await startWithdrawal({ payoutStatus: 'failed' });

    expect(await company.owner.call('requestWithdrawal', request)).toEqual({ withdrawalId: request.idempotencyKey });
    expect(await company.getAvailableCents()).toBe(10_000);
    expect((await server.provider.getState(company.id)).payouts).toMatchObject([{ requestCount: 1 }]);
  });

  test('a suspended company gets the answer to a replay and no new withdrawal', async () => {
    const { company, request } = await startWithdrawal({});
    await company.applyEvent({ type: 'merchant.suspended', reason: 'Revisão cadastral' });

    expect(await company.owner.call('requestWithdrawal', request)).toEqual({ withdrawalId: request.idempotencyKey });
    await expect(company.owner.call('requestWithdrawal', buildWithdrawal(company))).rejects.toMatchObject({
      code: 'companyNotActive',
    });
  });

  test('the key of another body, kind or user is a conflict', async () => {
    const { company, request } = await startWithdrawal({});
    const manager = await company.addMember('manager');
    const billRequest = buildBillPayment(company, { idempotencyKey: request.idempotencyKey });
    const conflict = { code: 'idempotencyConflict' };

    await expect(company.owner.call('requestWithdrawal', { ...request, amountCents: 100 })).rejects.toMatchObject(
      conflict,
    );
    await expect(company.owner.call('payBill', billRequest)).rejects.toMatchObject(conflict);
    await expect(manager.call('requestWithdrawal', request)).rejects.toMatchObject(conflict);
    expect(await listPaidCents(company)).toEqual([4_000]);
  });
});
