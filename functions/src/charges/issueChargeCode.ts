import { getSaleStatusAt, type Charge, type OperationRequest, type Sale } from '@vintem/domain';
import { assertCompanyActive } from '../core/access';
import { runAtomically } from '../core/atomicWrite';
import type { ActorContext, ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/references';
import type { ChargeOrder } from '../provider/PaymentProvider';
import { assertChargePending, readActorSale } from './pendingCharge';
import { deleteSlipPayer, readSlipPayer } from './slipPayers';

/** Asks the provider again for the code of a charge that it did not answer. */
export async function issueChargeCode(
  context: ActorContext,
  request: OperationRequest<'issueChargeCode'>,
): Promise<void> {
  assertCompanyActive(context.company);
  const sale = requireData(await readActorSale(context, request.saleId));
  assertChargePending(context, sale);
  await requestChargeCode(context, sale);
}

/** Does nothing unless the charge is pending and has no code. Throws `providerUnavailable`. */
export async function requestChargeCode(context: ServerContext, sale: Sale): Promise<void> {
  const { charge } = sale;
  if (charge?.code !== null || getSaleStatusAt(sale, context.getNow()) !== 'pending') return;
  const order = await buildChargeOrder(context, sale, charge);
  if (!order) return;

  const code = await context.provider.createCharge(sale.companyId, sale.providerRef, order);
  await runAtomically(context, async (write) => {
    const snapshot = await getCollection(context, sale.companyId, 'sales').doc(sale.id).get();
    // A charge canceled during the provider call must not show a payable code.
    if (requireData(snapshot).status === 'expired') return;
    write.update(snapshot, { charge: { ...charge, code } });
    deleteSlipPayer(write, context, sale);
  });
}

/** Returns null for a slip that a concurrent call has issued or canceled, which deletes its payer. */
async function buildChargeOrder(context: ServerContext, sale: Sale, charge: Charge): Promise<ChargeOrder | null> {
  const { expiresAt, dueDate } = charge;
  const terms = { amountCents: sale.grossCents, expiresAt, description: sale.description };
  if (dueDate === null) return { method: 'pix', ...terms };
  const payer = await readSlipPayer(context, sale);
  return payer && { method: 'slip', ...terms, dueDate, payer };
}
