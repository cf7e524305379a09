import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { alertDueBills } from '../../../functions/src/payouts/bills/alertDueBills';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestCompany } from '../../support/TestCompany';
import {
  buildBillPayment,
  buildSlip,
  finishPayout,
  getUnitId,
  listAlerts,
  setUpFundedCompanies,
} from './payoutFixtures';

const server = await setUpTestServer();
const createFundedCompany = setUpFundedCompanies(server);

function saveBill(company: TestCompany, line = buildSlip().line) {
  return company.owner.call('saveBill', { unitId: company.unitId, line });
}

async function listBillAuditActions(company: TestCompany): Promise<string[]> {
  const actions = (await company.list('auditEvents')).map((event) => event.action);
  return actions.filter((action) => action.startsWith('bill.')).sort();
}

test('saves a slip once, by line or by barcode', async () => {
  const company = await createFundedCompany();
  const { line, barcode } = buildSlip();

  const [first, second] = await Promise.all([saveBill(company, line), saveBill(company, barcode)]);

  expect(second).toEqual(first);
  expect(await company.list('savedBills')).toMatchObject([
    { id: first.savedBillId, barcode, payee: 'Moinho Sul Ltda', amountCents: 4_000, dueDate: '2027-01-15' },
  ]);
  expect(await listBillAuditActions(company)).toEqual(['bill.saved']);
});

test('keeps the latest chosen amount of a slip with none', async () => {
  const company = await createFundedCompany();
  const { line } = buildSlip({ amountCents: null });

  for (const amountCents of [1_000, 2_500, null]) {
    await company.owner.call('saveBill', { unitId: company.unitId, line, amountCents });
  }

  expect(await company.list('savedBills')).toMatchObject([{ amountCents: 2_500 }]);
});

test('refuses a unit that does not exist', async () => {
  const { owner } = await createFundedCompany();

  await expect(owner.call('saveBill', { unitId: randomUUID(), line: buildSlip().line })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('deletes a saved bill, and accepts a repeated deletion', async () => {
  const company = await createFundedCompany();
  const request = await saveBill(company);

  await company.owner.call('deleteSavedBill', request);
  await company.owner.call('deleteSavedBill', request);

  expect(await company.list('savedBills')).toEqual([]);
  expect(await listBillAuditActions(company)).toEqual(['bill.deleted', 'bill.saved']);
});

test('a payment removes the saved bill, and its failure restores it', async () => {
  const company = await createFundedCompany(10_000);
  const { line } = buildSlip();
  const { savedBillId } = await saveBill(company, line);
  await server.provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });

  const { billPaymentId } = await company.owner.call('payBill', buildBillPayment(company, { line }));
  expect(await company.list('savedBills')).toEqual([]);

  await finishPayout(company, { kind: 'bill', payoutId: billPaymentId, status: 'failed' });
  expect(await company.list('savedBills')).toMatchObject([{ id: savedBillId, nextAlertDate: '2027-01-14' }]);
});

test('a manager who cannot see the saved bill gets their own, and a payment removes both', async () => {
  const company = await createFundedCompany(10_000, 0);
  const unitId = getUnitId(company, 1);
  const manager = await company.addMember('manager', [unitId]);
  const { line } = buildSlip();
  await saveBill(company, line);

  const { savedBillId } = await manager.call('saveBill', { unitId, line });
  expect(await company.get('savedBills', savedBillId)).toMatchObject({ unitId });

  await company.owner.call('payBill', buildBillPayment(company, { line }));
  expect(await company.list('savedBills')).toEqual([]);
});

describe('alerts for a bill due on 2027-01-15', () => {
  /** Runs the job twice at once at each instant, and returns the company's alert count after each. */
  async function countAlertsAt(company: TestCompany, instants: string[]): Promise<number[]> {
    const alertCounts: number[] = [];
    for (const instant of instants) {
      server.clock.set(instant);
      await Promise.all([alertDueBills(server.context), alertDueBills(server.context)]);
      alertCounts.push((await listAlerts(company, 'billDue')).length);
    }
    return alertCounts;
  }

  test.each([
    [
      'come once the day before and once on the day, in São Paulo',
      ['2027-01-14T02:59Z', '2027-01-14T03:00Z', '2027-01-15T02:59Z', '2027-01-15T11:00Z', '2027-01-16T11:00Z'],
      [0, 1, 1, 2, 2],
    ],
    ['become one when the day before had no run', ['2027-01-15T11:00Z', '2027-01-15T12:00Z'], [1, 1]],
    ['become one when neither day had a run', ['2027-01-16T11:00Z', '2027-01-17T11:00Z'], [1, 1]],
  ])('%s', async (_, instants, expectedCounts) => {
    const company = await createFundedCompany();
    await saveBill(company);

    expect(await countAlertsAt(company, instants)).toEqual(expectedCounts);
  });

  test('name the bill', async () => {
    const company = await createFundedCompany();
    const { savedBillId } = await saveBill(company);

    await countAlertsAt(company, ['2027-01-14T11:00Z']);

    expect(await listAlerts(company, 'billDue')).toMatchObject([
      { content: { savedBillId, payee: 'Moinho Sul Ltda', amountCents: 4_000, dueDate: '2027-01-15' } },
    ]);
  });

  test('stop once it is paid', async () => {
    const company = await createFundedCompany(10_000);
    const { line } = buildSlip();
    await saveBill(company, line);
    await company.owner.call('payBill', buildBillPayment(company, { line }));

    expect(await countAlertsAt(company, ['2027-01-14T11:00Z'])).toEqual([0]);
  });
});
