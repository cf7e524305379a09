import { isSaleReversed, type Company, type SaleRefund } from '@vintem/domain';
import { writeAlerts } from '../../alerts/writeAlerts';
import type { AtomicWrite } from '../../core/atomicWrite';
import type { ServerContext } from '../../core/context';
import { reinstateSale } from '../../sales/reinstateSale';
import { readSaleLedger } from '../../sales/saleLedger';

/** Reinstates the sale, unless the provider has meanwhile refunded it or charged it back. */
export async function releaseSaleRefund(
  write: AtomicWrite,
  context: ServerContext,
  company: Company,
  { saleId, unitId, amountCents }: SaleRefund,
): Promise<void> {
  const saleLedger = await readSaleLedger(context, company.id, saleId);
  // A concurrent copy of this failure has reinstated the sale. It also changed the refund, so this write will conflict.
  if (!isSaleReversed(saleLedger.sale.status)) return;

  reinstateSale(write, context, company, saleLedger, { reason: 'refundFailed' });
  await writeAlerts(write, context, {
    companyId: company.id,
    unitId,
    content: { kind: 'refundFailed', saleId, grossCents: amountCents },
  });
}
