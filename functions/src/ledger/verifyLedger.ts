import type { ServerContext } from '../core/context';
import { checkAmounts } from './invariants/checkAmounts';
import { checkAvailableBalances, checkClosingBalances, checkReceivableBalances } from './invariants/checkBalances';
import { checkSummaries } from './invariants/checkSummaries';
import { readCompanyLedger } from './invariants/companyLedger';

/** Recomputes the company's ledger from its source documents and returns one sentence for each violation. */
export async function verifyLedger(context: ServerContext, companyId: string): Promise<string[]> {
  const ledger = await readCompanyLedger(context, companyId);
  return [
    ...checkAmounts(ledger),
    ...checkAvailableBalances(ledger),
    ...checkClosingBalances(ledger),
    ...checkReceivableBalances(ledger),
    ...checkSummaries(ledger),
  ];
}
