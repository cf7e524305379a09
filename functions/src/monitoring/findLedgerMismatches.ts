import { debitedPayoutStatuses, sumBy, type EntryTotals, type LedgerSummary } from '@vintem/domain';
import { runAggregations, type Aggregator } from '../core/aggregations';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';

type CheckContext = ServerContext & Aggregator & { companyId: string };

/** Two figures that a sound ledger keeps equal. */
interface Comparison {
  subject: string;
  actual: number;
  source: string;
  expected: number;
}

/**
 * Checks a company's totals by aggregation queries, and the summaries of its days from `sinceDate` on.
 * `verifyLedger` reads every document instead, and so can name the one at fault.
 */
export function findLedgerMismatches(
  serverContext: ServerContext,
  companyId: string,
  sinceDate: string,
): Promise<string[]> {
  return runAggregations(serverContext, async (aggregator) => {
    const context = { ...serverContext, ...aggregator, companyId };
    const units = await context.listDocuments(getCollection(context, companyId, 'units'));
    const comparisons = await Promise.all([
      compareCompanyTotals(context),
      compareDaySummaries(context, sinceDate),
      ...units.map((unit) => compareUnitTotals(context, unit.id)),
    ]);
    return comparisons
      .flat()
      .filter(({ actual, expected }) => actual !== expected)
      .map(({ subject, actual, source, expected }) => `${subject} is ${actual}, expected ${expected} from ${source}`);
  });
}

async function compareCompanyTotals(context: CheckContext): Promise<Comparison[]> {
  const { companyId, sumField } = context;
  const receivables = getCollection(context, companyId, 'receivables');
  const [availableCents, settledCents, withdrawnCents, billCents, grossCents, feeCents, netCents] = await Promise.all([
    sumField(getCollection(context, companyId, 'balances'), 'availableCents'),
    sumField(receivables.where('status', '==', 'settled'), 'netCents'),
    sumField(
      getCollection(context, companyId, 'withdrawals').where('status', 'in', debitedPayoutStatuses),
      'amountCents',
    ),
    sumField(
      getCollection(context, companyId, 'billPayments').where('status', 'in', debitedPayoutStatuses),
      'amountCents',
    ),
    sumField(receivables, 'grossCents'),
    sumField(receivables, 'feeCents'),
    sumField(receivables, 'netCents'),
  ]);
  return [
    {
      subject: 'availableCents of the company',
      actual: availableCents,
      source: 'its settled receivables and payouts',
      expected: settledCents - withdrawnCents - billCents,
    },
    {
      subject: 'grossCents of the receivables',
      actual: grossCents,
      source: 'fee and net',
      expected: feeCents + netCents,
    },
  ];
}

async function compareUnitTotals(context: CheckContext, unitId: string): Promise<Comparison[]> {
  const { companyId, sumField } = context;
  const entries = getCollection(context, companyId, 'statementEntries').where('unitId', '==', unitId);
  const receivables = getCollection(context, companyId, 'receivables').where('unitId', '==', unitId);
  const [availableCents, availableDeltaCents, receivableDeltaCents, scheduledCents] = await Promise.all([
    sumField(getCollection(context, companyId, 'balances').where('unitId', '==', unitId), 'availableCents'),
    sumField(entries, 'availableDeltaCents'),
    sumField(entries, 'receivableDeltaCents'),
    sumField(receivables.where('status', '==', 'scheduled'), 'netCents'),
  ]);
  return [
    {
      subject: `availableCents of unit ${unitId}`,
      actual: availableCents,
      source: 'its entries',
      expected: availableDeltaCents,
    },
    {
      subject: `receivableDeltaCents of unit ${unitId}`,
      actual: receivableDeltaCents,
      source: 'its scheduled receivables',
      expected: scheduledCents,
    },
  ];
}

async function compareDaySummaries(context: CheckContext, sinceDate: string): Promise<Comparison[]> {
  const { companyId } = context;
  const summaries = await context.listDocuments(
    getCollection(context, companyId, 'ledgerSummaries')
      .where('periodType', '==', 'day')
      .where('period', '>=', sinceDate),
  );
  return Promise.all(
    summaries.map(async (summary) => {
      const entries = getCollection(context, companyId, 'statementEntries')
        .where('unitId', '==', summary.unitId)
        .where('saoPauloDate', '==', summary.period);
      return {
        subject: `amountCents of ledger summary ${summary.id}`,
        actual: sumBy(listCells(summary), (cell) => cell.amountCents ?? 0),
        source: 'its entries',
        expected: await context.sumField(entries, 'amountCents'),
      };
    }),
  );
}

function listCells(summary: LedgerSummary): EntryTotals[] {
  return Object.values(summary.totals)
    .flatMap((totalsByMethod) => Object.values(totalsByMethod))
    .flatMap((totalsByKind) => Object.values(totalsByKind));
}
