import type { BillPayment, SavedBill } from '@vintem/domain';
import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../../core/atomicWrite';
import type { ServerContext } from '../../core/context';
import { getCollection, getPrivateCollection } from '../../core/references';

/** Has the ID of the payment that removed them. */
interface RemovedSavedBills {
  savedBills: SavedBill[];
}

/** A barcode has several saved bills only when members who cannot see each other's units have saved it. */
export async function findSavedBills(
  context: ServerContext,
  { companyId, barcode }: { companyId: string; barcode: string },
): Promise<QueryDocumentSnapshot<SavedBill>[]> {
  return (await getCollection(context, companyId, 'savedBills').where('barcode', '==', barcode).get()).docs;
}

/** Takes the payment's slip off the saved list, and keeps a copy for `restoreSavedBills`. */
export async function removeSavedBills(
  write: AtomicWrite,
  context: ServerContext,
  payment: BillPayment,
): Promise<void> {
  const snapshots = await findSavedBills(context, payment);
  if (snapshots.length === 0) return;
  for (const snapshot of snapshots) write.delete(snapshot);
  write.create(getRemovedReference(context, payment), { savedBills: snapshots.map((snapshot) => snapshot.data()) });
}

export async function restoreSavedBills(
  write: AtomicWrite,
  context: ServerContext,
  payment: BillPayment,
): Promise<void> {
  const snapshot = await getRemovedReference(context, payment).get();
  const removed = snapshot.data();
  if (!removed) return;
  for (const savedBill of removed.savedBills) {
    write.set(getCollection(context, payment.companyId, 'savedBills').doc(savedBill.id), savedBill);
  }
  write.delete(snapshot);
}

function getRemovedReference(context: ServerContext, payment: BillPayment): DocumentReference<RemovedSavedBills> {
  const path = `companies/${payment.companyId}/removedSavedBills`;
  return getPrivateCollection<RemovedSavedBills>(context, path).doc(payment.id);
}
