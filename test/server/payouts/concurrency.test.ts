import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  buildBillPayment,
  buildSlip,
  buildWithdrawal,
  countOutcomes,
  getBalancesCents,
  getUnitId,
  listPaidCents,
  overdrawUnit,
  setUpFundedCompanies,
} from './payoutFixtures';

const server = await setUpTestServer();
const createFundedCompany = setUpFundedCompanies(server);

test('of 50 withdrawals of 30,00 from 100,00, exactly 3 succeed', async () => {
  const company = await createFundedCompany(10_000);

  const calls = Array.from({ length: 50 }, () =>
    company.owner.call('requestWithdrawal', buildWithdrawal(company, { amountCents: 3_000 })),
  );

  expect(await countOutcomes(calls)).toEqual({ succeeded: 3, insufficientBalance: 47 });
  expect(await company.getAvailableCents()).toBe(1_000);
  expect(await listPaidCents(company)).toEqual([3_000, 3_000, 3_000]);
});

test('of 50 withdrawals from two units with ample balance, exactly 5 succeed', async () => {
  const company = await createFundedCompany(1_000_000, 1_000_000);

  const calls = Array.from({ length: 50 }, (_, index) =>
    company.owner.call('requestWithdrawal', buildWithdrawal(company, { unitId: getUnitId(company, index % 2) })),
  );

  expect(await countOutcomes(calls)).toEqual({ succeeded: 5, dailyWithdrawalLimit: 45 });
  expect(await listPaidCents(company)).toEqual([4_000, 4_000, 4_000, 4_000, 4_000]);
});

test('of 20 different bills with a balance for 15, exactly 15 succeed', async () => {
  const company = await createFundedCompany(60_000);

  const calls = Array.from({ length: 20 }, () => company.owner.call('payBill', buildBillPayment(company)));

  expect(await countOutcomes(calls)).toEqual({ succeeded: 15, insufficientBalance: 5 });
  expect(await company.getAvailableCents()).toBe(0);
});

test("payouts on different units cannot together pass the company's total", async () => {
  const company = await createFundedCompany(4_000, 4_000, 0);
  await overdrawUnit(company, getUnitId(company, 2), 3_000);

  const calls = [
    company.owner.call('requestWithdrawal', buildWithdrawal(company, { unitId: getUnitId(company, 0) })),
    company.owner.call('requestWithdrawal', buildWithdrawal(company, { unitId: getUnitId(company, 1) })),
  ];

  expect(await countOutcomes(calls)).toEqual({ succeeded: 1, insufficientBalance: 1 });
  expect((await getBalancesCents(company)).sort((left, right) => left - right)).toEqual([-3_000, 0, 4_000]);
});

test('a withdrawal of the whole balance sent 10 times pays once', async () => {
  const company = await createFundedCompany(4_000);
  const request = buildWithdrawal(company);

  const calls = Array.from({ length: 10 }, () => company.owner.call('requestWithdrawal', request));

  expect(await countOutcomes(calls)).toEqual({ succeeded: 10 });
  expect(await company.list('withdrawals')).toMatchObject([{ status: 'paid' }]);
  expect(await listPaidCents(company)).toEqual([4_000]);
});

test('a bill payment sent 10 times pays once', async () => {
  const company = await createFundedCompany(10_000);
  const request = buildBillPayment(company);

  const calls = Array.from({ length: 10 }, () => company.owner.call('payBill', request));

  expect(await countOutcomes(calls)).toEqual({ succeeded: 10 });
  expect(await listPaidCents(company)).toEqual([4_000]);
});

test('two managers paying one slip, by line and by barcode, pay once', async () => {
  const company = await createFundedCompany(10_000, 10_000);
  const secondUnitId = getUnitId(company, 1);
  const firstManager = await company.addMember('manager');
  const secondManager = await company.addMember('manager', [secondUnitId]);
  const { line, barcode } = buildSlip();

  const calls = [
    firstManager.call('payBill', buildBillPayment(company, { line })),
    secondManager.call('payBill', buildBillPayment(company, { line: barcode, unitId: secondUnitId })),
  ];

  expect(await countOutcomes(calls)).toEqual({ succeeded: 1, billAlreadyPaid: 1 });
  expect(await listPaidCents(company)).toEqual([4_000]);
});

test('a refund racing a withdrawal never overdraws', async () => {
  const company = await createFundedCompany();
  const { saleId } = await company.sendSale({ occurredAt: '2027-01-04T15:00:00.000Z' });
  await company.settle();

  const calls = [
    company.owner.call('refundSale', { idempotencyKey: randomUUID(), saleId }),
    company.owner.call('requestWithdrawal', buildWithdrawal(company, { amountCents: 9_901 })),
  ];

  expect(await countOutcomes(calls)).toEqual({ succeeded: 1, insufficientBalance: 1 });
  expect(await company.getAvailableCents()).toBe(0);
  expect(await listPaidCents(company)).toHaveLength(1);
});

test('concurrent refunds of one sale pay once', async () => {
  const company = await createFundedCompany();
  const { saleId } = await company.sendSale();

  const calls = Array.from({ length: 5 }, () =>
    company.owner.call('refundSale', { idempotencyKey: randomUUID(), saleId }),
  );

  expect(await countOutcomes(calls)).toEqual({ succeeded: 1, saleNotRefundable: 4 });
  expect(await listPaidCents(company)).toEqual([10_000]);
});
