import type { Company } from '@vintem/domain';
import { writeAlerts } from '../alerts/writeAlerts';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { deriveSaleId } from '../core/ids';
import { getCollection, getCompanies, readAll } from '../core/references';
import { RetryableEventError, type EventDecision, type ProviderEvent } from '../provider/events';
import { getProviderReversalsReference, type ProviderReversals } from './providerReversals';
import { reinstateSale } from './reinstateSale';
import { reverseSale } from './reverseSale';
import { requireEventData } from './saleEvents';
import { readSaleLedger, type SaleLedger } from './saleLedger';

type ReversalEvent = ProviderEvent<'sale.refunded' | 'sale.chargeback' | 'sale.disputeWon'>;

const ALERT_KIND_BY_EVENT = {
  'sale.refunded': 'saleRefunded',
  'sale.chargeback': 'chargeback',
  'sale.disputeWon': 'disputeWon',
} as const;

/** A sale stays reversed while any refund or dispute stands against it, so its money leaves once in any event order. */
export async function recordReversal(context: ServerContext, event: ReversalEvent): Promise<EventDecision> {
  const { merchantId: companyId } = event;
  const saleId = deriveSaleId(companyId, event.providerRef);
  const [companySnapshot, saleSnapshot] = await readAll(context, [
    getCompanies(context).doc(companyId),
    getCollection(context, companyId, 'sales').doc(saleId),
  ]);
  const company = requireEventData(companySnapshot);
  const { status, approvedAt, unitId, grossCents } = requireEventData(saleSnapshot);
  if (status === 'refused') return 'accepted';
  if (approvedAt === null) throw new RetryableEventError(`Sale ${saleId} has no payment yet`);

  await runAtomically(context, async (write) => {
    const saleLedger = await readSaleLedger(context, companyId, saleId);
    const providerReversals = addEvent(saleLedger.providerReversals, event);
    if (!providerReversals) return;

    write.set(getProviderReversalsReference(context, companyId, saleId), providerReversals);
    const hasMovedMoney = updateSale(write, context, company, { ...saleLedger, providerReversals }, event);
    if (!hasMovedMoney) return;
    const content = { kind: ALERT_KIND_BY_EVENT[event.type], saleId, grossCents };
    await writeAlerts(write, context, { companyId, unitId, content });
  });
  return 'accepted';
}

/** Returns null for an event that is already recorded. */
function addEvent(reversals: ProviderReversals, event: ReversalEvent): ProviderReversals | null {
  if (event.type === 'sale.refunded') return reversals.isRefunded ? null : { ...reversals, isRefunded: true };

  const { disputeId } = event;
  const { isRefunded, openDisputeIds, wonDisputeIds } = reversals;
  if (wonDisputeIds.includes(disputeId)) return null;
  const isOpen = openDisputeIds.includes(disputeId);
  if (event.type === 'sale.chargeback') {
    return isOpen ? null : { isRefunded, openDisputeIds: [...openDisputeIds, disputeId], wonDisputeIds };
  }

  if (!isOpen) throw new RetryableEventError(`Dispute ${disputeId} has no chargeback yet`);
  return {
    isRefunded,
    openDisputeIds: openDisputeIds.filter((id) => id !== disputeId),
    wonDisputeIds: [...wonDisputeIds, disputeId],
  };
}

/** Returns whether money moved. Every branch writes the sale, which serializes the writers of its ProviderReversals. */
function updateSale(
  write: AtomicWrite,
  context: ServerContext,
  company: Company,
  saleLedger: SaleLedger,
  event: ReversalEvent,
): boolean {
  const { status } = saleLedger.sale;
  if (event.type === 'sale.disputeWon' && status === 'chargeback') {
    return reinstateSale(write, context, company, saleLedger, { reason: 'disputeWon' });
  }
  if (event.type !== 'sale.disputeWon' && status === 'approved') {
    const reversedStatus = event.type === 'sale.refunded' ? 'refunded' : 'chargeback';
    reverseSale(write, context, company, saleLedger, { status: reversedStatus });
    return true;
  }
  write.update(saleLedger.saleSnapshot, {});
  return false;
}
