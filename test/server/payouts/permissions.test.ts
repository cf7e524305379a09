import { randomUUID } from 'node:crypto';
import { payoutOperations, type OperationInput } from '@vintem/domain';
import { afterEach, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { buildBillPayment, buildSlip, buildWithdrawal, getUnitId, SUPPLIER_PIX_KEY } from './payoutFixtures';

type PayoutOperation = keyof typeof payoutOperations;

const server = await setUpTestServer();
const company = await createTestCompany(server, { unitNames: ['Centro', 'Praia'] });
const managerUnitId = getUnitId(company, 1);
await company.fund(10_000);
await company.fund(10_000, managerUnitId);
const manager = await company.addMember('manager', [managerUnitId]);
const operator = await company.addMember('operator');
const { saleId } = await company.sendSale();
const { line } = buildSlip();

const FIRST_UNIT_REQUESTS: { [Name in PayoutOperation]: OperationInput<Name> } = {
  previewWithdrawal: buildWithdrawal(company),
  requestWithdrawal: buildWithdrawal(company),
  lookupPixKey: { pixKey: SUPPLIER_PIX_KEY },
  lookupBill: { line },
  payBill: buildBillPayment(company),
  saveBill: { unitId: company.unitId, line },
  deleteSavedBill: await company.owner.call('saveBill', { unitId: company.unitId, line }),
  refundSale: { idempotencyKey: randomUUID(), saleId },
};
const UNIT_OPERATIONS = ['previewWithdrawal', 'requestWithdrawal', 'payBill', 'saveBill'] as const;
const DENIED = { code: 'permissionDenied' };

afterEach(async () => {
  expect(await company.getAvailableCents()).toBe(10_000);
  expect(await company.verifyLedger()).toEqual([]);
});

test.each(Object.keys(payoutOperations) as PayoutOperation[])('an operator cannot call %s', async (operation) => {
  await expect(operator.call(operation, FIRST_UNIT_REQUESTS[operation])).rejects.toMatchObject(DENIED);
});

test.each([...UNIT_OPERATIONS, 'deleteSavedBill', 'refundSale'] as const)(
  'a manager cannot call %s for another unit',
  async (operation) => {
    await expect(manager.call(operation, FIRST_UNIT_REQUESTS[operation])).rejects.toMatchObject(DENIED);
  },
);

test.each(UNIT_OPERATIONS)('a manager cannot call %s for all units', async (operation) => {
  const request = { ...FIRST_UNIT_REQUESTS[operation], unitId: null };

  await expect(manager.call(operation, request)).rejects.toMatchObject(DENIED);
});

test('a manager withdraws from their own unit', async () => {
  await manager.call('requestWithdrawal', buildWithdrawal(company, { unitId: managerUnitId }));

  expect(await company.getAvailableCents(managerUnitId)).toBe(6_000);
});
