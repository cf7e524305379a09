import type { Company } from '@vintem/domain';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { requireData } from '../core/references';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import { postAvailableEntries } from '../ledger/postEntries';
import { changeReceivableStatus } from '../ledger/receivables';
import { buildSaleEntries } from '../ledger/saleEntries';
import { incrementSalesSummary } from '../ledger/summaries';
import type { ReversedStatus } from './providerReversals';
import type { SaleLedger } from './saleLedger';
import { transitionSale } from './saleStatus';

/**
 * Withholds an approved sale's receivables and debits the net already settled, even below zero.
 * It always writes the unit's balance, so the write conflicts if that changed after `saleLedger` was read.
 */
export function reverseSale(
  write: AtomicWrite,
  context: ServerContext,
  company: Company,
  saleLedger: SaleLedger,
  { status, isRefundInProgress = false }: { status: ReversedStatus; isRefundInProgress?: boolean },
): void {
  const { sale: approvedSale, settled } = saleLedger;
  if (approvedSale.status !== 'approved') {
    throw new RangeError(`Sale ${approvedSale.id} must be approved to be reversed, but is ${approvedSale.status}`);
  }

  const fee = requireData(saleLedger.feeSnapshot);
  const details = { isChargeback: status === 'chargeback' };
  const drafts = buildSaleEntries({ kind: 'refund', sale: approvedSale, fee, settled, details });
  const instant = postAvailableEntries(write, context, saleLedger.balanceSnapshot, drafts);
  for (const snapshot of saleLedger.receivableSnapshots) {
    changeReceivableStatus(write, context, snapshot, { status: 'withheld' });
  }

  const sale = transitionSale(approvedSale, { status, reason: null, at: instant.toISOString() });
  write.update(saleLedger.saleSnapshot, { ...sale, isRefundInProgress });
  const totals = { refundedCount: 1, refundedCents: sale.grossCents };
  incrementSalesSummary(write, context, sale, { instant, totals });
  enqueueWebhookEvent(write, context, company, { kind: 'sale', sale, fee });
}
