import {
  getMonth,
  getSaoPauloDate,
  getSaoPauloTime,
  getSummaryId,
  isSaleReversed,
  NONE_KEY,
  type Receivable,
  type Sale,
  type SalesTotals,
  type StatementEntry,
} from '@vintem/domain';
import type { CompanyLedger } from './companyLedger';
import { Totals } from './Totals';

/** Every summary equals a recomputation from its source documents. It shares no code with the increments. */
export function checkSummaries(ledger: CompanyLedger): string[] {
  return [
    ...sumStored(ledger.salesSummaries).listDifferences(sumSales(ledger.sales), {
      subject: 'Sales summary',
      source: 'the sales',
    }),
    ...sumStored(ledger.receivableSummaries).listDifferences(sumReceivables(ledger.receivables), {
      subject: 'Receivable summary',
      source: 'the receivables',
    }),
    ...sumStored(ledger.ledgerSummaries).listDifferences(sumEntries(ledger.statementEntries), {
      subject: 'Ledger summary',
      source: 'the entries',
    }),
  ];
}

function sumStored(summaries: { id: string; totals: object; hourlyCents?: object }[]): Totals {
  const sums = new Totals();
  for (const { id, totals, hourlyCents } of summaries) sums.add([id], { totals, hourlyCents });
  return sums;
}

function sumSales(sales: Sale[]): Totals {
  const sums = new Totals();
  for (const sale of sales) {
    const { unitId, grossCents, approvedAt } = sale;
    const deviceKey = sale.deviceId ?? NONE_KEY;
    const getDayId = (instant: string): string => getSummaryId(unitId, getSaoPauloDate(new Date(instant)));
    const addTotals = (instant: string, totals: SalesTotals): void =>
      sums.add([getDayId(instant), 'totals', deviceKey, sale.method], totals);

    if (sale.status === 'refused') addTotals(sale.occurredAt, { refusedCount: 1, refusedCents: grossCents });
    if (approvedAt === null) continue;
    addTotals(approvedAt, { approvedCount: 1, approvedCents: grossCents });
    sums.add([getDayId(approvedAt), 'hourlyCents', deviceKey, getSaoPauloTime(new Date(approvedAt)).hour], grossCents);

    let wasReversed = false;
    for (const { status, at } of sale.history) {
      const refundedCount = Number(isSaleReversed(status)) - Number(wasReversed);
      addTotals(at, { refundedCount, refundedCents: refundedCount * grossCents });
      wasReversed = isSaleReversed(status);
    }
  }
  return sums;
}

function sumReceivables(receivables: Receivable[]): Totals {
  const sums = new Totals();
  for (const { unitId, dueDate, status, grossCents, feeCents, netCents } of receivables) {
    const id = getSummaryId(unitId, getMonth(dueDate));
    sums.add([id, 'totals', dueDate, status], { count: 1, grossCents, feeCents, netCents });
  }
  return sums;
}

function sumEntries(entries: StatementEntry[]): Totals {
  const sums = new Totals();
  for (const entry of entries) {
    const { amountCents, availableDeltaCents, saoPauloDate } = entry;
    const cell = ['totals', entry.deviceId ?? NONE_KEY, entry.method ?? NONE_KEY, entry.kind];
    for (const period of [saoPauloDate, getMonth(saoPauloDate)]) {
      const path = [getSummaryId(entry.unitId, period), ...cell];
      sums.add(path, { count: 1, amountCents, availableDeltaCents });
      if (entry.reconciled) sums.add(path, { reconciledCount: 1, reconciledAmountCents: amountCents });
    }
  }
  return sums;
}
