import { getSummaryId, type ReceivableStatus } from '@vintem/domain';
import type { CompanyLedger } from './companyLedger';
import { Totals } from './Totals';

/** Each unit's balance = the sum of its availableDeltaCents = its settled receivables − its payouts that have not failed. */
export function checkAvailableBalances(ledger: CompanyLedger): string[] {
  const balances = new Totals();
  for (const balance of ledger.balances) balances.add([balance.unitId], balance.availableCents);

  const sources = sumReceivablesByUnit(ledger, 'settled');
  const payouts = [...ledger.withdrawals, ...ledger.billPayments].filter((payout) => payout.status !== 'failed');
  for (const { unitId, amountCents } of payouts.flatMap((payout) => payout.allocations)) {
    sources.add([unitId], -amountCents);
  }

  const subject = 'availableCents of unit';
  return [
    ...balances.listDifferences(sumEntriesByUnit(ledger, 'availableDeltaCents'), { subject, source: 'its entries' }),
    ...balances.listDifferences(sources, { subject, source: 'its settled receivables and payouts' }),
    ...checkAllocations(ledger),
  ];
}

/** Each day on which a unit's balance moved has a closing balance, equal to the sum of its entries up to that day. */
export function checkClosingBalances({ closingBalances, statementEntries }: CompanyLedger): string[] {
  const storedCentsById = new Map(closingBalances.map((closing) => [closing.id, closing.closingAvailableCents]));
  const moves = [
    ...statementEntries
      .filter((entry) => entry.availableDeltaCents !== 0)
      .map((entry) => ({ unitId: entry.unitId, date: entry.saoPauloDate, deltaCents: entry.availableDeltaCents })),
    ...closingBalances.map(({ unitId, date }) => ({ unitId, date, deltaCents: 0 })),
  ].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));

  const runningCentsByUnit = new Map<string, number>();
  const expectedCentsById = new Map<string, number>();
  for (const { unitId, date, deltaCents } of moves) {
    const runningCents = (runningCentsByUnit.get(unitId) ?? 0) + deltaCents;
    runningCentsByUnit.set(unitId, runningCents);
    expectedCentsById.set(getSummaryId(unitId, date), runningCents);
  }

  return [...expectedCentsById]
    .filter(([id, expectedCents]) => storedCentsById.get(id) !== expectedCents)
    .map(([id, expectedCents]) => {
      const stored = storedCentsById.get(id) ?? 'missing';
      return `closingAvailableCents of ${id} is ${stored}, expected ${expectedCents} from its entries.`;
    });
}

/** Each unit's sum of receivableDeltaCents = the net of its scheduled receivables. */
export function checkReceivableBalances(ledger: CompanyLedger): string[] {
  return sumEntriesByUnit(ledger, 'receivableDeltaCents').listDifferences(sumReceivablesByUnit(ledger, 'scheduled'), {
    subject: 'The sum of receivableDeltaCents of unit',
    source: 'its scheduled receivables',
  });
}

function checkAllocations({ withdrawals, billPayments }: CompanyLedger): string[] {
  const amounts = new Totals();
  const allocated = new Totals();
  for (const { id, amountCents, allocations } of [...withdrawals, ...billPayments]) {
    amounts.add([id], amountCents);
    for (const allocation of allocations) allocated.add([id], allocation.amountCents);
  }
  return amounts.listDifferences(allocated, { subject: 'amountCents of payout', source: 'its allocations' });
}

function sumEntriesByUnit(ledger: CompanyLedger, field: 'availableDeltaCents' | 'receivableDeltaCents'): Totals {
  const totals = new Totals();
  for (const entry of ledger.statementEntries) totals.add([entry.unitId], entry[field]);
  return totals;
}

function sumReceivablesByUnit(ledger: CompanyLedger, status: ReceivableStatus): Totals {
  const totals = new Totals();
  for (const receivable of ledger.receivables) {
    if (receivable.status === status) totals.add([receivable.unitId], receivable.netCents);
  }
  return totals;
}
