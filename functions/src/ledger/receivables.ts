import type { Receivable, Sale } from '@vintem/domain';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { deriveId } from '../core/ids';
import { getCollection, requireData } from '../core/references';
import { incrementReceivableSummary } from './summaries';

export function getReceivableReference(
  context: ServerContext,
  sale: Pick<Sale, 'id' | 'companyId'>,
  installmentNo: number,
): DocumentReference<Receivable> {
  return getCollection(context, sale.companyId, 'receivables').doc(deriveId('receivable', sale.id, installmentNo));
}

/** Returns the changed receivable. The write conflicts if it changed after `snapshot`. */
export function changeReceivableStatus(
  write: AtomicWrite,
  context: ServerContext,
  snapshot: DocumentSnapshot<Receivable>,
  changes: Pick<Receivable, 'status'> & Partial<Pick<Receivable, 'settledAt'>>,
): Receivable {
  const previous = requireData(snapshot);
  const current = { ...previous, ...changes };
  write.update(snapshot, changes);
  incrementReceivableSummary(write, context, previous, -1);
  incrementReceivableSummary(write, context, current, 1);
  return current;
}
