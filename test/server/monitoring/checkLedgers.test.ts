import type { CompanyCollectionName } from '@vintem/domain';
import { FieldValue, type DocumentData, type Query } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';
import { getCollection } from '../../../functions/src/core/references';
import { findLedgerMismatches } from '../../../functions/src/monitoring/findLedgerMismatches';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { createPasswordToken } from '../accounts/accountFixtures';
import { buildBillPayment, buildWithdrawal, finishPayout } from '../payouts/payoutFixtures';
import { clearProject, runCheck } from './monitoringFixtures';

const DAY_MS = 86_400_000;

const server = await setUpTestServer();
afterEach(() => clearProject(server));

/** R$ 100,00 settled, R$ 40,00 of it withdrawn, and R$ 100,00 scheduled. */
async function createActiveCompany(): Promise<TestCompany> {
  const company = await createTestCompany(server);
  await company.fund(10_000);
  await company.owner.call('requestWithdrawal', buildWithdrawal(company));
  await company.sendSale({ method: 'transfer' });
  return company;
}

async function incrementField(company: TestCompany, name: CompanyCollectionName, field: string, delta = 1) {
  const collection: Query<DocumentData> = getCollection(server.context, company.id, name);
  for (const { ref } of (await collection.get()).docs) await ref.update({ [field]: FieldValue.increment(delta) });
}

test('reports nothing for a sound ledger with installments, a chargeback, a bill and a returned withdrawal', async () => {
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Praia'] });
  const { providerRef } = await company.fund(3_000, company.unitIds[1]);
  await company.fund(20_000);
  await company.sendSale({ method: 'credit', installments: 3, deviceSerial: (await company.addDevice()).serial });
  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: 'dispute-1' });
  await company.owner.call('payBill', buildBillPayment(company));
  const { withdrawalId } = await company.owner.call('requestWithdrawal', buildWithdrawal(company));
  await finishPayout(company, { kind: 'withdrawal', payoutId: withdrawalId, status: 'failed' });

  expect(await runCheck(server, 'checkLedgers')).toMatchObject({
    emails: [],
    logs: [{ message: 'Ledgers checked', fields: { companyCount: 1, mismatchCount: 0 } }],
  });
  expect(await company.verifyLedger()).toEqual([]);
});

test.each([
  ['balances', 'availableCents', 'is 6001, expected 6000 from its entries'],
  ['withdrawals', 'amountCents', 'is 6000, expected 5999 from its settled receivables and payouts'],
  ['statementEntries', 'receivableDeltaCents', 'is 10004, expected 10000 from its scheduled receivables'],
  ['receivables', 'grossCents', 'is 20002, expected 20000 from fee and net'],
  ['ledgerSummaries', 'totals.none.transfer.sale.amountCents', 'is 16001, expected 16000 from its entries'],
] as const)('logs and e-mails a corrupted %s.%s', async (name, field, expected) => {
  const company = await createActiveCompany();
  await incrementField(company, name, field);

  const { emails, errors } = await runCheck(server, 'checkLedgers');

  expect(errors).toMatchObject([{ fields: { alarm: 'ledgerMismatch', path: `companies/${company.id}` } }]);
  expect(emails).toMatchObject([{ to: 'operacoes@vintem.example', text: expect.stringContaining(expected) }]);
});

test('finds no mismatch while sales and settlements commit', async () => {
  const company = await createTestCompany(server);
  let isWriting = true;
  const writes = (async () => {
    for (let saleCount = 0; saleCount < 8; saleCount += 1) await company.fund(1_000);
  })().finally(() => (isWriting = false));

  const mismatches: string[] = [];
  while (isWriting) mismatches.push(...(await findLedgerMismatches(server.context, company.id, '2027-01-01')));
  await writes;

  expect(mismatches).toEqual([]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('skips a company with no entry since the last run', async () => {
  await createActiveCompany();
  server.clock.advance(DAY_MS);
  await runCheck(server, 'checkLedgers');
  server.clock.advance(DAY_MS);

  expect((await runCheck(server, 'checkLedgers')).logs).toMatchObject([{ fields: { companyCount: 0 } }]);
});

test('covers the days of missed runs', async () => {
  await runCheck(server, 'checkLedgers');
  await incrementField(await createActiveCompany(), 'balances', 'availableCents');
  server.clock.advance(5 * DAY_MS);

  expect((await runCheck(server, 'checkLedgers')).emails).toHaveLength(1);
});

test('repeats the alarm each night until the ledger is repaired, even for an idle company', async () => {
  const company = await createActiveCompany();
  await incrementField(company, 'balances', 'availableCents');
  const emailCounts: number[] = [];
  for (let night = 1; night <= 4; night += 1) {
    if (night === 4) await incrementField(company, 'balances', 'availableCents', -1);
    server.clock.advance(DAY_MS);
    emailCounts.push((await runCheck(server, 'checkLedgers')).emails.length);
  }

  expect(emailCounts).toEqual([1, 1, 1, 0]);
});

test('reports money that arrived after the company was closed', async () => {
  const company = await createTestCompany(server);
  await company.owner.call('closeCompany', { passwordToken: await createPasswordToken(server, company.owner) });
  await company.sendSale({ method: 'transfer' });

  const { emails } = await runCheck(server, 'checkLedgers');

  expect(emails[0]?.text).toContain('closed with availableCents 0 and receivableCents 10000');
  expect(await company.verifyLedger()).toEqual([]);
});

test('stops before its timeout, and checks the remaining company in a later run', async () => {
  const company = await createActiveCompany();
  await incrementField(company, 'balances', 'availableCents');
  const startedAt = server.clock.getNow();
  server.clock.advance(500_000);
  vi.spyOn(server.context, 'getNow').mockReturnValueOnce(startedAt);

  const firstRun = await runCheck(server, 'checkLedgers');
  server.clock.advance(3 * DAY_MS);
  const secondRun = await runCheck(server, 'checkLedgers');

  expect(firstRun.logs).toMatchObject([{ fields: { companyCount: 0, uncheckedCount: 1 } }]);
  expect(secondRun.errors).toMatchObject([{ fields: { alarm: 'ledgerMismatch', path: `companies/${company.id}` } }]);
});
