import { randomUUID } from 'node:crypto';
import type { EntryTotals } from '@vintem/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { setUpTestServer, TEST_START } from '../../support/setUpTestServer';
import { createTestCompany, type TestCompany } from '../../support/TestCompany';
import { listEntries, readAllDocuments } from '../sales/saleFixtures';

const server = await setUpTestServer();
let company: TestCompany;
let entryIds: string[];

beforeEach(async () => {
  company = await createTestCompany(server);
  entryIds = await sendSale(company.unitId);
});

afterEach(async () => {
  expect(await company.verifyLedger()).toEqual([]);
});

/** Returns the IDs of the sale's two entries. */
async function sendSale(unitId: string): Promise<string[]> {
  const { saleId } = await company.sendSale({ unitId });
  return (await listEntries(company, saleId)).map((entry) => entry.id);
}

async function getSaleTotals(): Promise<EntryTotals | undefined> {
  return (await company.get('ledgerSummaries', `2027-01-11_${company.unitId}`)).totals.none?.pix?.sale;
}

test('records who reconciled the entries, and when', async () => {
  await company.owner.call('reconcileEntries', { entryIds, reconciled: true });

  const expected = { reconciled: true, reconciledBy: { name: 'Ana Souza' }, reconciledAt: TEST_START };
  expect(await company.list('statementEntries')).toMatchObject([expected, expected]);
  expect(await getSaleTotals()).toMatchObject({ reconciledCount: 1, reconciledAmountCents: 10_000 });
});

test('clears the flag and the totals', async () => {
  await company.owner.call('reconcileEntries', { entryIds, reconciled: true });

  await company.owner.call('reconcileEntries', { entryIds, reconciled: false });

  const expected = { reconciled: false, reconciledBy: null, reconciledAt: null };
  expect(await company.list('statementEntries')).toMatchObject([expected, expected]);
  expect(await getSaleTotals()).toMatchObject({ reconciledCount: 0, reconciledAmountCents: 0 });
});

test('counts an entry once when it is repeated in concurrent requests', async () => {
  const request = { entryIds: [...entryIds, ...entryIds], reconciled: true };

  await Promise.all([1, 2, 3].map(() => company.owner.call('reconcileEntries', request)));

  expect(await getSaleTotals()).toMatchObject({ reconciledCount: 1, reconciledAmountCents: 10_000 });
});

test('keeps the first member who reconciled an entry', async () => {
  const manager = await company.addMember('manager');
  await manager.call('reconcileEntries', { entryIds, reconciled: true });
  const documents = await readAllDocuments(company);

  await company.owner.call('reconcileEntries', { entryIds, reconciled: true });

  expect(await readAllDocuments(company)).toEqual(documents);
});

test("changes nothing when one entry is outside the manager's units", async () => {
  const { unitId } = await company.owner.call('addUnit', { name: 'Centro' });
  const manager = await company.addMember('manager');
  const request = { entryIds: [...entryIds, ...(await sendSale(unitId))], reconciled: true };
  const documents = await readAllDocuments(company);

  await expect(manager.call('reconcileEntries', request)).rejects.toMatchObject({ code: 'permissionDenied' });
  expect(await readAllDocuments(company)).toEqual(documents);
});

test('refuses an unknown entry', async () => {
  const request = { entryIds: [randomUUID()], reconciled: true };

  await expect(company.owner.call('reconcileEntries', request)).rejects.toMatchObject({ code: 'notFound' });
});

test('refuses a suspended company', async () => {
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Em análise' });

  await expect(company.owner.call('reconcileEntries', { entryIds, reconciled: true })).rejects.toMatchObject({
    code: 'companyNotActive',
  });
});
