import type { CollectionReference } from 'firebase-admin/firestore';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { decryptText } from '../core/cryptography';
import { runJobStep } from '../core/job';
import { readPages } from '../core/pagination';
import { getPrivateCollection } from '../core/references';
import { eraseEmail, eraseName } from './erasePersonalData';

/** Longer than any function's timeout, so every request authorized before the deletion has ended. */
const IN_FLIGHT_WINDOW_MS = 10 * 60_000;

/** Has the deleted user's UID, and exists until their personal data is certain to be erased. */
interface AccountDeletion {
  requestedAt: string;
  /** Null once the address is erased. Later passes leave the address alone, since a new account may have it. */
  encryptedEmail: string | null;
}

export function getAccountDeletions(context: ServerContext): CollectionReference<AccountDeletion> {
  return getPrivateCollection<AccountDeletion>(context, 'accountDeletions');
}

/** One idempotent pass over what still names the deleted user. */
export async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  const reference = getAccountDeletions(context).doc(userId);
  const deletion = (await reference.get()).data();
  if (!deletion) return;

  // Unlike deleteUser, deleteUsers succeeds for a user that does not exist.
  const [failure] = (await context.auth.deleteUsers([userId])).errors;
  if (failure) throw new Error(`Firebase Authentication did not delete user ${userId}: ${failure.error.code}`);

  if (deletion.encryptedEmail) {
    await eraseEmail(context, userId, decryptText(context.config, deletion.encryptedEmail, userId));
    await runAtomically(context, (write) => write.set(reference, { ...deletion, encryptedEmail: null }));
  }
  await eraseName(context, userId);
}

/** Resumes interrupted deletions, and erases the names that requests in flight wrote after the first pass. */
export async function finishAccountDeletions(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.getNow().getTime() - IN_FLIGHT_WINDOW_MS).toISOString();
  for await (const page of readPages(getAccountDeletions(context).where('requestedAt', '<=', cutoff))) {
    for (const { id: userId, ref: reference } of page) {
      await runJobStep(context, { job: 'finishAccountDeletions', userId }, async () => {
        await eraseAccount(context, userId);
        await runAtomically(context, (write) => write.deleteUnchecked(reference));
      });
    }
  }
}
