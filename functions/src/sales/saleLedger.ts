import { sumBy, type Balance, type Receivable, type Sale, type SaleFee } from '@vintem/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getCollection, readAll, requireData } from '../core/references';
import { getReceivableReference } from '../ledger/receivables';
import type { SettledAmounts } from '../ledger/saleEntries';
import { getProviderReversalsReference, NO_PROVIDER_REVERSALS, type ProviderReversals } from './providerReversals';

/** Everything that a reversal or a reinstatement of one sale depends on. */
export interface SaleLedger {
  sale: Sale;
  saleSnapshot: DocumentSnapshot<Sale>;
  /** Does not exist, and `receivableSnapshots` is empty, for a sale that was never approved. */
  feeSnapshot: DocumentSnapshot<SaleFee>;
  receivableSnapshots: DocumentSnapshot<Receivable>[];
  balanceSnapshot: DocumentSnapshot<Balance>;
  providerReversals: ProviderReversals;
  /** Sums of the receivables that have been paid, whether or not they are withheld now. */
  settled: SettledAmounts;
  settledNetCents: number;
}

/** Throws `notFound` for an unknown sale. Call it inside `runAtomically`. */
export async function readSaleLedger(context: ServerContext, companyId: string, saleId: string): Promise<SaleLedger> {
  const [saleSnapshot, feeSnapshot, reversalsSnapshot] = await readAll(context, [
    getCollection(context, companyId, 'sales').doc(saleId),
    getCollection(context, companyId, 'saleFees').doc(saleId),
    getProviderReversalsReference(context, companyId, saleId),
  ]);
  const sale = requireData(saleSnapshot);
  const receivableCount = feeSnapshot.exists ? sale.installments : 0;
  const [balanceSnapshot, ...receivableSnapshots] = await readAll(context, [
    getCollection(context, companyId, 'balances').doc(sale.unitId),
    ...Array.from({ length: receivableCount }, (_, index) => getReceivableReference(context, sale, index + 1)),
  ]);

  const settledReceivables = receivableSnapshots.map(requireData).filter(({ settledAt }) => settledAt !== null);
  return {
    sale,
    saleSnapshot,
    feeSnapshot,
    receivableSnapshots,
    balanceSnapshot,
    providerReversals: reversalsSnapshot.data() ?? NO_PROVIDER_REVERSALS,
    settled: {
      grossCents: sumBy(settledReceivables, (receivable) => receivable.grossCents),
      feeCents: sumBy(settledReceivables, (receivable) => receivable.feeCents),
    },
    settledNetCents: sumBy(settledReceivables, (receivable) => receivable.netCents),
  };
}
