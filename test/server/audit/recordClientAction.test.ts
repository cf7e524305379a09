import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runOperation } from '../../../functions/src/callables/runOperation';
import { setUpTestServer, TEST_START } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { listAuditEvents } from '../companies/inspectCompany';

const server = await setUpTestServer();
const company = await createTestCompany(server);
const { unitId: otherUnitId } = await company.owner.call('addUnit', { name: 'Shopping' });
const operator = await company.addMember('operator');
const manager = await company.addMember('manager');
const otherUnitManager = await company.addMember('manager', [otherUnitId]);
const { saleId } = await company.fund(10_000);
const { withdrawalId } = await manager.call('requestWithdrawal', {
  idempotencyKey: randomUUID(),
  unitId: company.unitId,
  amountCents: 4000,
  pixKey: null,
});

async function listReceiptEvents(target: string) {
  return (await listAuditEvents(company, 'receipt.shared')).filter((event) => event.target === target);
}

function callWriteAudit(request: object): Promise<unknown> {
  const data = { operation: 'writeAudit', companyId: company.id, request };
  return runOperation(server.context, { callable: 'writeAudit', caller: operator.caller, data });
}

test("records a sale's receipt with the server's actor, time and amount", async () => {
  await callWriteAudit({ action: 'receipt.shared', target: saleId, userId: manager.id, at: '2020', amountCents: 1 });

  expect(await listReceiptEvents(saleId)).toMatchObject([
    { userId: operator.id, userName: 'Caio Lima', at: TEST_START, amountCents: 10_000 },
  ]);
});

test("records a payout's receipt with its amount and masked destination", async () => {
  await manager.call('writeAudit', { action: 'receipt.shared', target: withdrawalId });

  expect(await listReceiptEvents(withdrawalId)).toMatchObject([
    { amountCents: 4000, targetLabel: 'fi•••••@aurora.example' },
  ]);
});

test.each([
  ['export.created', 'statement', manager],
  ['closing.shared', '2027-01-11', operator],
] as const)('records %s', async (action, target, member) => {
  await member.call('writeAudit', { action, target });

  expect(await listAuditEvents(company, action)).toMatchObject([{ userId: member.id, target }]);
});

test.each([
  ["an operator's export", operator, 'export.created', 'statement'],
  ["an operator's payout receipt", operator, 'receipt.shared', withdrawalId],
  ["another unit's sale receipt", otherUnitManager, 'receipt.shared', saleId],
  ["another unit's payout receipt", otherUnitManager, 'receipt.shared', withdrawalId],
] as const)('refuses %s', async (_description, member, action, target) => {
  await expect(member.call('writeAudit', { action, target })).rejects.toMatchObject({ code: 'permissionDenied' });
});

test("refuses another company's sale", async () => {
  const otherCompany = await createTestCompany(server);

  await expect(
    otherCompany.owner.call('writeAudit', { action: 'receipt.shared', target: saleId }),
  ).rejects.toMatchObject({ code: 'notFound' });
});

test('refuses a closing whose target is not a date', async () => {
  await expect(callWriteAudit({ action: 'closing.shared', target: '2027-02-30' })).rejects.toMatchObject({
    code: 'invalidDate',
  });
});

test('refuses an action that only the server records', async () => {
  await expect(callWriteAudit({ action: 'device.blocked', target: saleId })).rejects.toMatchObject({
    code: 'invalidRequest',
    param: 'action',
  });
});
