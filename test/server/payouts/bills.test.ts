import { formatSlipLine } from '@vintem/domain';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import {
  buildBillPayment,
  buildSlip,
  finishPayout,
  getBalancesCents,
  listAlerts,
  listPaidCents,
  setUpFundedCompanies,
} from './payoutFixtures';

const server = await setUpTestServer();
const createFundedCompany = setUpFundedCompanies(server);

test('looks up an overdue slip, with its interest, before its deadline', async () => {
  const company = await createFundedCompany();
  const { line, barcode } = buildSlip({ dueDate: '2027-01-04' });
  await server.provider.setBill(company.id, barcode, { amountCents: 4_120, paymentDeadline: '2027-01-11' });

  expect(await company.owner.call('lookupBill', { line: formatSlipLine(line) })).toEqual({
    barcode,
    payee: 'Moinho Sul Ltda',
    amountCents: 4_120,
    originalAmountCents: 4_000,
    dueDate: '2027-01-04',
  });
});

test('pays a slip, with an entry and an audit event', async () => {
  const company = await createFundedCompany(10_000);
  const { line, barcode } = buildSlip();

  const { billPaymentId } = await company.owner.call('payBill', buildBillPayment(company, { line }));

  expect(await company.get('billPayments', billPaymentId)).toMatchObject({
    status: 'paid',
    barcode,
    payee: 'Moinho Sul Ltda',
    dueDate: '2027-01-15',
    amountCents: 4_000,
  });
  expect(await company.getAvailableCents()).toBe(6_000);
  expect((await company.list('statementEntries')).filter((entry) => entry.refId === billPaymentId)).toMatchObject([
    { kind: 'bill', amountCents: -4_000, details: { counterparty: 'Moinho Sul Ltda' } },
  ]);
  expect((await company.list('auditEvents')).filter((event) => event.target === billPaymentId)).toMatchObject([
    { action: 'bill.paymentRequested', targetLabel: 'Moinho Sul Ltda', amountCents: 4_000 },
  ]);
  expect((await server.provider.getState(company.id)).payouts).toMatchObject([
    { id: billPaymentId, order: { kind: 'bill', barcode, amountCents: 4_000 } },
  ]);
});

test('pays from all units', async () => {
  const company = await createFundedCompany(2_000, 3_000);

  await company.owner.call('payBill', buildBillPayment(company, { unitId: null }));

  expect(await getBalancesCents(company)).toEqual([1_000, 0]);
});

test('pays the chosen amount for a slip with none', async () => {
  const company = await createFundedCompany(10_000);
  const { line } = buildSlip({ amountCents: null });

  expect(await company.owner.call('lookupBill', { line })).toMatchObject({ amountCents: null });
  await company.owner.call('payBill', buildBillPayment(company, { line, amountCents: 1_234 }));
  expect(await listPaidCents(company)).toEqual([1_234]);
});

test('refuses an amount that changed after the lookup, then pays the new one', async () => {
  const company = await createFundedCompany(10_000);
  const { line, barcode } = buildSlip();
  const request = buildBillPayment(company, { line });
  await server.provider.setBill(company.id, barcode, { amountCents: 4_080 });

  await expect(company.owner.call('payBill', request)).rejects.toMatchObject({ code: 'billAmountChanged' });
  await company.owner.call('payBill', { ...request, amountCents: 4_080 });

  expect(await listPaidCents(company)).toEqual([4_080]);
});

test('refuses a slip above the balance', async () => {
  const company = await createFundedCompany(3_999);

  await expect(company.owner.call('payBill', buildBillPayment(company))).rejects.toMatchObject({
    code: 'insufficientBalance',
  });
  expect(await listPaidCents(company)).toEqual([]);
});

test('a slip due on Saturday is payable until Monday ends in São Paulo', async () => {
  const company = await createFundedCompany();
  const { line } = buildSlip({ dueDate: '2027-01-09' });

  server.clock.set('2027-01-12T02:59:59.999Z');
  expect(await company.owner.call('lookupBill', { line })).toMatchObject({ dueDate: '2027-01-09' });

  server.clock.set('2027-01-12T03:00:00.000Z');
  await expect(company.owner.call('lookupBill', { line })).rejects.toMatchObject({ code: 'billExpired' });
});

describe.each(['lookupBill', 'payBill', 'saveBill'] as const)('%s refuses', (operation) => {
  test('an invalid, unknown, expired or paid slip, each with its own code', async () => {
    const company = await createFundedCompany(10_000);
    const [unknown, pastDeadline, paid] = [buildSlip(), buildSlip(), buildSlip()];
    await server.provider.setBill(company.id, unknown.barcode, null);
    await server.provider.setBill(company.id, pastDeadline.barcode, { paymentDeadline: '2027-01-10' });
    await server.provider.setBill(company.id, paid.barcode, { isPaid: true });
    const refusals = [
      ['3419', 'invalidSlipLength'],
      [`342${paid.line.slice(3)}`, 'invalidSlipLine'],
      [unknown.line, 'billNotFound'],
      [buildSlip({ dueDate: '2027-01-08' }).line, 'billExpired'],
      [pastDeadline.line, 'billExpired'],
      [paid.line, 'billAlreadyPaid'],
    ] as const;

    for (const [line, code] of refusals) {
      await expect(company.owner.call(operation, buildBillPayment(company, { line }))).rejects.toMatchObject({ code });
    }
    expect(await company.getAvailableCents()).toBe(10_000);
  });

  test('a pending company', async () => {
    const company = await createTestCompany(server, { status: 'pending' });

    await expect(company.owner.call(operation, buildBillPayment(company))).rejects.toMatchObject({
      code: 'companyNotActive',
    });
  });
});

test('a payment in progress blocks the barcode, and its failure frees it', async () => {
  const company = await createFundedCompany(10_000);
  const { line } = buildSlip();
  const pay = () => company.owner.call('payBill', buildBillPayment(company, { line }));
  await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
  const { billPaymentId } = await pay();
  await expect(pay()).rejects.toMatchObject({ code: 'billAlreadyPaid' });

  await finishPayout(company, { kind: 'bill', payoutId: billPaymentId, status: 'failed' });
  await pay();

  expect(await company.getAvailableCents()).toBe(6_000);
  expect(await listPaidCents(company)).toEqual([4_000]);
});

test('a returned payment restores the balance and raises an alert', async () => {
  const company = await createFundedCompany(10_000);
  const { billPaymentId } = await company.owner.call('payBill', buildBillPayment(company));

  await finishPayout(company, { kind: 'bill', payoutId: billPaymentId, status: 'failed' });

  expect(await company.getAvailableCents()).toBe(10_000);
  expect(await listAlerts(company, 'billFailed')).toMatchObject([
    { content: { billPaymentId, payee: 'Moinho Sul Ltda', amountCents: 4_000, reason: 'returned' } },
  ]);
});

test('only the first payment to each payee alerts the owners', async () => {
  const company = await createFundedCompany(20_000);
  const manager = await company.addMember('manager');
  const otherPayeeSlip = buildSlip();
  await server.provider.setBill(company.id, otherPayeeSlip.barcode, { payee: 'Laticínios Serra' });

  for (const { line } of [buildSlip(), buildSlip(), otherPayeeSlip]) {
    await manager.call('payBill', buildBillPayment(company, { line }));
    server.clock.advance(1_000);
  }

  const alerts = await listAlerts(company, 'newPayeePaid');
  expect(alerts.sort((left, right) => left.createdAt.localeCompare(right.createdAt))).toMatchObject([
    { recipientId: company.owner.id, content: { payee: 'Moinho Sul Ltda' } },
    { recipientId: company.owner.id, content: { payee: 'Laticínios Serra' } },
  ]);
});
