import type { CompanyCollectionName, CompanyCollections } from '@vintem/domain';
import type { ServerContext } from '../../core/context';
import { getCollection } from '../../core/references';

type LedgerCollectionName =
  | 'sales'
  | 'saleFees'
  | 'receivables'
  | 'statementEntries'
  | 'balances'
  | 'closingBalances'
  | 'withdrawals'
  | 'billPayments'
  | 'salesSummaries'
  | 'receivableSummaries'
  | 'ledgerSummaries';

export type CompanyLedger = { [Name in LedgerCollectionName]: CompanyCollections[Name][] };

/** A read-only transaction sees one instant and takes no lock, so concurrent sales cause no false violation. */
export function readCompanyLedger(context: ServerContext, companyId: string): Promise<CompanyLedger> {
  return context.firestore.runTransaction(
    async (transaction) => {
      async function readCollection<Name extends CompanyCollectionName>(
        name: Name,
      ): Promise<CompanyCollections[Name][]> {
        const result = await transaction.get(getCollection(context, companyId, name));
        return result.docs.map((snapshot) => snapshot.data());
      }

      return {
        sales: await readCollection('sales'),
        saleFees: await readCollection('saleFees'),
        receivables: await readCollection('receivables'),
        statementEntries: await readCollection('statementEntries'),
        balances: await readCollection('balances'),
        closingBalances: await readCollection('closingBalances'),
        withdrawals: await readCollection('withdrawals'),
        billPayments: await readCollection('billPayments'),
        salesSummaries: await readCollection('salesSummaries'),
        receivableSummaries: await readCollection('receivableSummaries'),
        ledgerSummaries: await readCollection('ledgerSummaries'),
      };
    },
    { readOnly: true },
  );
}
