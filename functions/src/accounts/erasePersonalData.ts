import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { getCollectionGroup } from '../core/references';
import { COLLECTION_BY_PAYOUT_KIND } from '../payouts/payoutReferences';

// The queries span all companies, so they also reach those that the user has left.

export async function eraseEmail(context: ServerContext, userId: string, email: string): Promise<void> {
  await deleteMatches(context, getCollectionGroup(context, 'invitations').where('email', '==', email));
  await deleteMatches(context, getCollectionGroup(context, 'alerts').where('content.email', '==', email));

  const auditEvents = getCollectionGroup(context, 'auditEvents').where('targetLabel', '==', email);
  await writeMatches(context, auditEvents, (write, event) => {
    // An invitation's ID is derived from the address, so it would confirm a guess at it.
    const { action, target } = event.data();
    write.updateUnchecked(event.ref, { targetLabel: null, target: action.startsWith('invitation.') ? userId : target });
  });
}

/** Financial records keep the UID, which no longer leads to a person. */
export async function eraseName(context: ServerContext, userId: string): Promise<void> {
  await deleteMatches(context, getCollectionGroup(context, 'alerts').where('recipientId', '==', userId));

  const auditEvents = getCollectionGroup(context, 'auditEvents');
  await clearField(context, auditEvents.where('userId', '==', userId), 'userName');
  await clearField(context, auditEvents.where('target', '==', userId), 'targetLabel');
  for (const name of Object.values(COLLECTION_BY_PAYOUT_KIND)) {
    await clearField(context, getCollectionGroup(context, name).where('userId', '==', userId), 'userName');
  }

  // Another member can change `reconciledBy` meanwhile. The pass then fails on the conflict, and a later one resumes it.
  const entries = getCollectionGroup(context, 'statementEntries').where('reconciledBy.id', '==', userId);
  await writeMatches(context, entries, (write, entry) => {
    if (entry.data().reconciledBy?.name) write.update(entry, { reconciledBy: { id: userId, name: null } });
  });
}

function deleteMatches(context: ServerContext, query: Query<DocumentData>): Promise<void> {
  return writeMatches(context, query, (write, snapshot) => write.deleteUnchecked(snapshot.ref));
}

/** Skips documents whose `field` is already null, so that a resumed pass writes only what is left. */
function clearField(context: ServerContext, query: Query<DocumentData>, field: string): Promise<void> {
  return writeMatches(context, query, (write, snapshot) => {
    if (snapshot.get(field) !== null) write.updateUnchecked(snapshot.ref, { [field]: null });
  });
}

async function writeMatches<T extends DocumentData>(
  context: ServerContext,
  query: Query<T>,
  writeDocument: (write: AtomicWrite, snapshot: QueryDocumentSnapshot<T>) => void,
): Promise<void> {
  for await (const page of readPages(query)) {
    await runAtomically(context, (write) => {
      for (const snapshot of page) writeDocument(write, snapshot);
    });
  }
}
