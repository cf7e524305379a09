import { isSaleReversed, type Company, type Sale } from '@vintem/domain';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { requireData } from '../core/references';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import { postAvailableEntries } from '../ledger/postEntries';
import { changeReceivableStatus } from '../ledger/receivables';
import { buildSaleEntries } from '../ledger/saleEntries';
import { incrementSalesSummary } from '../ledger/summaries';
import { getProviderReversedStatus } from './providerReversals';
import type { SaleLedger } from './saleLedger';
import { transitionSale } from './saleStatus';

type ReinstatementReason = 'disputeWon' | 'refundFailed';

/**
 * Undoes a reversal with its mirror entries, and returns true. If the provider still holds a refund or an open dispute
 * against the sale, no money moves: the sale takes that reversal's status, and the result is false.
 */
export function reinstateSale(
  write: AtomicWrite,
  context: ServerContext,
  company: Company,
  saleLedger: SaleLedger,
  { reason }: { reason: ReinstatementReason },
): boolean {
  const { sale: reversedSale, saleSnapshot } = saleLedger;
  if (!isSaleReversed(reversedSale.status)) {
    throw new RangeError(`Sale ${reversedSale.id} must be reversed to be reinstated, but is ${reversedSale.status}`);
  }

  const status = getProviderReversedStatus(saleLedger.providerReversals);
  if (status === reversedSale.status) {
    write.update(saleSnapshot, {});
    return false;
  }

  const sale = status
    ? transitionSale(reversedSale, { status, reason: null, at: context.getNow().toISOString() })
    : postReinstatement(write, context, saleLedger, reason);
  write.update(saleSnapshot, sale);
  enqueueWebhookEvent(write, context, company, { kind: 'sale', sale, fee: requireData(saleLedger.feeSnapshot) });
  return sale.status === 'approved';
}

function postReinstatement(
  write: AtomicWrite,
  context: ServerContext,
  saleLedger: SaleLedger,
  reason: ReinstatementReason,
): Sale {
  const { sale, settled } = saleLedger;
  const fee = requireData(saleLedger.feeSnapshot);
  const details = { isChargeback: sale.status === 'chargeback' };
  const drafts = buildSaleEntries({ kind: 'reinstatement', sale, fee, settled, details });
  const instant = postAvailableEntries(write, context, saleLedger.balanceSnapshot, drafts);
  for (const snapshot of saleLedger.receivableSnapshots) {
    const status = requireData(snapshot).settledAt === null ? 'scheduled' : 'settled';
    changeReceivableStatus(write, context, snapshot, { status });
  }

  const totals = { refundedCount: -1, refundedCents: -sale.grossCents };
  incrementSalesSummary(write, context, sale, { instant, totals });
  return transitionSale(sale, { status: 'approved', reason, at: instant.toISOString() });
}
