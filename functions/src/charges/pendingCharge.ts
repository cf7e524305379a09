import { DomainError, getSaleStatusAt, type Company, type Sale } from '@vintem/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { assertUnitAccess } from '../core/access';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ActorContext, ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/references';
import { enqueueWebhookEvent } from '../integrations/enqueueWebhookEvent';
import { transitionSale } from '../sales/saleStatus';
import { deleteSlipPayer } from './slipPayers';

/** Throws unless the sale exists in one of the actor's units. */
export async function readActorSale(context: ActorContext, saleId: string): Promise<DocumentSnapshot<Sale>> {
  const snapshot = await getCollection(context, context.company.id, 'sales').doc(saleId).get();
  assertUnitAccess(context.actor, requireData(snapshot).unitId);
  return snapshot;
}

export function assertChargePending(context: ServerContext, sale: Sale): void {
  const status = getSaleStatusAt(sale, context.getNow());
  if (status === 'pending') return;
  throw new DomainError('chargeNotPending', { message: `The sale's status is ${status}, expected pending` });
}

export function expireCharge(
  write: AtomicWrite,
  context: ServerContext,
  company: Company,
  saleSnapshot: DocumentSnapshot<Sale>,
  expiry: { reason: 'timedOut' | 'canceled'; at: string },
): void {
  const sale = transitionSale(requireData(saleSnapshot), { status: 'expired', ...expiry });
  write.update(saleSnapshot, sale);
  deleteSlipPayer(write, context, sale);
  enqueueWebhookEvent(write, context, company, { kind: 'sale', sale, fee: null });
}
