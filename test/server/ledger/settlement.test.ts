import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { AtomicWrite } from '../../../functions/src/core/atomicWrite';
import { saleJobs } from '../../../functions/src/sales';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import {
  CREDIT_SALE,
  FIRST_DUE_INSTANT,
  LAST_DUE_INSTANT,
  listEntryRows,
  listReceivableStatuses,
  runBeforeNextCommit,
} from '../sales/saleFixtures';

const server = await setUpTestServer();
let company: TestCompany;

const ALL_DUE_INSTANT = '2028-01-11T15:00:00.000Z';

beforeEach(async () => {
  company = await createTestCompany(server);
});

afterEach(async () => {
  vi.restoreAllMocks();
  expect(await company.verifyLedger()).toEqual([]);
});

function runJob(): Promise<void> {
  return saleJobs.settleReceivables.run(server.context);
}

/** 120 receivables, more than one page, with a total net of 10.681,20. */
async function sendTwoPagesOfReceivables(): Promise<void> {
  for (let index = 0; index < 10; index += 1) {
    await company.sendSale({ method: 'credit', installments: 12, grossCents: 120_000 });
  }
  server.clock.set(ALL_DUE_INSTANT);
}

test('settles a receivable from midnight of its due date in São Paulo', async () => {
  const { saleId } = await company.sendSale(CREDIT_SALE);

  server.clock.set('2027-01-12T02:59:59.999Z');
  await runJob();
  expect(await company.getAvailableCents()).toBe(0);

  server.clock.set('2027-01-12T03:00:00.000Z');
  await runJob();
  expect(await company.getAvailableCents()).toBe(9601);
  expect(await listReceivableStatuses(company, saleId)).toEqual(['settled', 'scheduled', 'scheduled']);
  expect((await listEntryRows(company, saleId))[0]).toEqual(['settlement', 9601, -9601, 9601]);
});

test('catches up on missed days, and closes only the day of the run', async () => {
  await company.sendSale(CREDIT_SALE);
  server.clock.set(LAST_DUE_INSTANT);

  await runJob();

  expect(await company.list('closingBalances')).toMatchObject([{ date: '2027-03-15', closingAvailableCents: 28_803 }]);
});

test("pays each unit's receivables into its own balance", async () => {
  const { unitId } = await company.owner.call('addUnit', { name: 'Centro' });
  await company.sendSale({ grossCents: 10_000 });
  await company.sendSale({ grossCents: 20_000, unitId });
  server.clock.set(FIRST_DUE_INSTANT);

  await runJob();

  expect([await company.getAvailableCents(), await company.getAvailableCents(unitId)]).toEqual([9901, 19_802]);
});

test('settles a receivable whose fee left no net', async () => {
  const { saleId } = await company.sendSale({ method: 'slip', grossCents: 200 });
  server.clock.set(FIRST_DUE_INSTANT);

  await company.settle();

  expect((await listEntryRows(company, saleId))[0]).toEqual(['settlement', 0, 0, 0]);
});

test('settles each receivable once when three runs overlap', async () => {
  await sendTwoPagesOfReceivables();

  await Promise.all([company.settle(), company.settle(), runJob()]);

  expect(await company.getAvailableCents()).toBe(1_068_120);
});

test('resumes after a crash between two pages', async () => {
  await sendTwoPagesOfReceivables();
  const { commit } = AtomicWrite.prototype;
  vi.spyOn(AtomicWrite.prototype, 'commit')
    .mockImplementationOnce(commit)
    .mockRejectedValueOnce(new Error('Simulated crash'));

  await expect(company.settle()).rejects.toThrow('Simulated crash');
  expect(await company.getAvailableCents()).toBe(890_100);
  expect(await company.verifyLedger()).toEqual([]);

  await company.settle();
  expect(await company.getAvailableCents()).toBe(1_068_120);
});

test('does not settle a sale that is charged back during the run', async () => {
  const { saleId, providerRef } = await company.sendSale(CREDIT_SALE);
  await company.sendSale({ grossCents: 10_000 });
  server.clock.set(FIRST_DUE_INSTANT);
  runBeforeNextCommit(() => company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: 'dispute-1' }));

  await company.settle();

  expect(await listReceivableStatuses(company, saleId)).toEqual(['withheld', 'withheld', 'withheld']);
  expect(await company.getAvailableCents()).toBe(9901);
});

test('debits an installment that settles during the chargeback', async () => {
  const { saleId, providerRef } = await company.sendSale(CREDIT_SALE);
  server.clock.set(FIRST_DUE_INSTANT);
  runBeforeNextCommit(() => company.settle());

  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: 'dispute-1' });

  expect((await listEntryRows(company, saleId))[0]).toEqual(['refund', -30_000, -20_000, -10_000]);
  expect(await company.getAvailableCents()).toBe(0);
});

test('continues past a company that fails, and settles it in the next run', async () => {
  const otherCompany = await createTestCompany(server);
  const occurredAt = '2027-01-05T15:00:00.000Z';
  await company.sendSale({ occurredAt });
  await otherCompany.sendSale({ occurredAt });
  const listBalances = (): Promise<number[]> =>
    Promise.all([company.getAvailableCents(), otherCompany.getAvailableCents()]);
  runBeforeNextCommit(() => Promise.reject(new Error('Simulated crash')));

  await runJob();
  expect((await listBalances()).sort()).toEqual([0, 9901]);
  expect(server.logs.at(-1)).toMatchObject({ severity: 'error', fields: { job: 'settleReceivables' } });

  await runJob();
  expect(await listBalances()).toEqual([9901, 9901]);
});

test('reads no document when every due receivable is already settled', async () => {
  await company.fund(10_000);
  const getAll = vi.spyOn(server.context.firestore, 'getAll');

  await company.settle();

  expect(getAll).not.toHaveBeenCalled();
});
