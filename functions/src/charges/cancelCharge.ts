import type { OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { assertCompanyWritable } from '../core/access';
import { runAtomically } from '../core/atomicWrite';
import type { ActorContext } from '../core/context';
import { requireData } from '../core/references';
import { assertChargePending, expireCharge, readActorSale } from './pendingCharge';

/** The provider cancels first, so a charge never shows as canceled while it can still be paid. */
export async function cancelCharge(context: ActorContext, { saleId }: OperationRequest<'cancelCharge'>): Promise<void> {
  const { company } = context;
  assertCompanyWritable(company);
  const sale = requireData(await readActorSale(context, saleId));
  if (sale.statusReason === 'canceled') return;
  assertChargePending(context, sale);

  await context.provider.cancelCharge(company.id, sale.providerRef);
  await runAtomically(context, async (write) => {
    const snapshot = await readActorSale(context, saleId);
    const currentSale = requireData(snapshot);
    if (currentSale.status === 'expired') return;
    assertChargePending(context, currentSale);

    expireCharge(write, context, company, snapshot, { reason: 'canceled', at: context.getNow().toISOString() });
    writeAudit(write, context, { action: 'charge.canceled', target: saleId, amountCents: sale.grossCents });
  });
}
