import type { Company, RefusalReason, StatusReason } from '@vintem/domain';
import { writeAlerts } from '../alerts/writeAlerts';
import { writeAudit } from '../audit/writeAudit';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import { incrementSalesSummary } from '../ledger/summaries';
import { buildSale, type SaleDraft } from './saleStatus';

interface Refusal {
  draft: SaleDraft;
  reason: RefusalReason;
  refusedAt: Date;
  /** The device's label, or its serial if it is unregistered. */
  deviceLabel: string | null;
}

/** True if this server refused the sale; false if the card's issuer did. */
export function isServerRefusal(reason: StatusReason | null): boolean {
  return reason === 'deviceBlocked' || reason === 'deviceUnregistered' || reason === 'companyNotActive';
}

export async function refuseSale(
  write: AtomicWrite,
  context: ServerContext,
  company: Company,
  { draft, reason, refusedAt, deviceLabel }: Refusal,
): Promise<void> {
  const sale = buildSale(draft, { status: 'refused', reason, at: refusedAt.toISOString() });
  const { id: saleId, companyId, unitId, grossCents } = sale;
  write.create(getCollection(context, companyId, 'sales').doc(saleId), sale);
  incrementSalesSummary(write, context, sale, {
    instant: refusedAt,
    totals: { refusedCount: 1, refusedCents: grossCents },
  });
  enqueueWebhookEvent(write, context, company, { kind: 'sale', sale, fee: null });
  if (isServerRefusal(reason)) {
    const details = { target: saleId, targetLabel: deviceLabel, amountCents: grossCents };
    writeAudit(write, { ...context, company }, { action: 'sale.refused', ...details });
  }
  await writeAlerts(write, context, {
    companyId,
    unitId,
    content: { kind: 'saleRefused', saleId, grossCents, reason },
  });
}
