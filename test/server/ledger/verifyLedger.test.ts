import { randomUUID } from 'node:crypto';
import type { CompanyCollectionName } from '@vintem/domain';
import { expect, onTestFinished, test } from 'vitest';
import { getCompanies } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { CREDIT_SALE, FIRST_DUE_INSTANT, listEntries, listReceivables } from '../sales/saleFixtures';

const server = await setUpTestServer();
const company = await createTestCompany(server);
const { unitId } = company;
const { saleId } = await company.sendSale(CREDIT_SALE);
server.clock.set(FIRST_DUE_INSTANT);
await company.settle();
const withdrawal = { idempotencyKey: randomUUID(), unitId, amountCents: 4000, pixKey: null };
const { withdrawalId } = await company.owner.call('requestWithdrawal', withdrawal);
const [, scheduledReceivable] = await listReceivables(company, saleId);
const [, saleEntry] = await listEntries(company, saleId);

interface Corruption {
  name: CompanyCollectionName;
  id: string | undefined;
  /** Null deletes the document. */
  changes: Record<string, unknown> | null;
}

/** The document is restored when the test ends. */
async function corruptDocument({ name, id = '', changes }: Corruption): Promise<void> {
  const reference = getCompanies(server.context).doc(company.id).collection(name).doc(id);
  const original = await company.get(name, id);
  onTestFinished(async () => void (await reference.set(original)));
  await (changes ? reference.update(changes) : reference.delete());
}

test('finds no violation in a sound ledger', async () => {
  expect(await company.verifyLedger()).toEqual([]);
});

test.each<Corruption & { violation: string }>([
  {
    name: 'saleFees',
    id: saleId,
    changes: { netCents: 28_804 },
    violation: `grossCents of sales.${saleId} is 30000, expected 30001 from feeCents + netCents.`,
  },
  {
    name: 'receivables',
    id: scheduledReceivable?.id,
    changes: { feeCents: 400 },
    violation: `grossCents of receivables.${scheduledReceivable?.id} is 10000, expected 10001 from feeCents + netCents.`,
  },
  {
    name: 'receivables',
    id: scheduledReceivable?.id,
    changes: null,
    violation: `The receivable total of sale ${saleId}.netCents is 19202, expected 28803 from the sale.`,
  },
  {
    name: 'sales',
    id: saleId,
    changes: { status: 'refunded' },
    violation: `The entry total of sale ${saleId}.grossCents is 30000, expected 0 from the sale.`,
  },
  {
    name: 'balances',
    id: unitId,
    changes: { availableCents: 5602 },
    violation: `availableCents of unit ${unitId} is 5602, expected 5601 from its entries.`,
  },
  {
    name: 'withdrawals',
    id: withdrawalId,
    changes: { status: 'failed' },
    violation: `availableCents of unit ${unitId} is 5601, expected 9601 from its settled receivables and payouts.`,
  },
  {
    name: 'withdrawals',
    id: withdrawalId,
    changes: { amountCents: 4001 },
    violation: `amountCents of payout ${withdrawalId} is 4001, expected 4000 from its allocations.`,
  },
  {
    name: 'closingBalances',
    id: `2027-01-12_${unitId}`,
    changes: null,
    violation: `closingAvailableCents of 2027-01-12_${unitId} is missing, expected 5601 from its entries.`,
  },
  {
    name: 'statementEntries',
    id: saleEntry?.id,
    changes: { receivableDeltaCents: 30_001 },
    violation: `The sum of receivableDeltaCents of unit ${unitId} is 19203, expected 19202 from its scheduled receivables.`,
  },
  {
    name: 'statementEntries',
    id: saleEntry?.id,
    changes: { reconciled: true },
    violation: `Ledger summary 2027-01_${unitId}.totals.none.credit.sale.reconciledCount is 0, expected 1 from the entries.`,
  },
  {
    name: 'salesSummaries',
    id: `2027-01-11_${unitId}`,
    changes: { hourlyCents: { none: { 12: 1 } } },
    violation: `Sales summary 2027-01-11_${unitId}.hourlyCents.none.12 is 1, expected 30000 from the sales.`,
  },
  {
    name: 'receivableSummaries',
    id: `2027-02_${unitId}`,
    changes: null,
    violation: `Receivable summary 2027-02_${unitId}.totals.2027-02-11.scheduled.count is 0, expected 1 from the receivables.`,
  },
])('reports $name changed by $changes', async ({ violation, ...corruption }) => {
  await corruptDocument(corruption);

  expect(await company.verifyLedger()).toContain(violation);
});
