import { DomainError, MAX_NAME_LENGTH, type Language, type User } from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { deriveId } from '../core/ids';
import { getPrivateCollection, getUsers, readAll } from '../core/references';
import { getAccountDeletions } from './accountDeletions';

/**
 * A unique index on `users.email`. Firebase Authentication cannot serve as one: a password-only client can change its
 * address there, which frees the recorded address for a second account.
 */
interface VerifiedEmail {
  userId: string;
}

export function getVerifiedEmailReference(context: ServerContext, email: string): DocumentReference<VerifiedEmail> {
  return getPrivateCollection<VerifiedEmail>(context, 'verifiedEmails').doc(deriveId('verifiedEmail', email));
}

export function assertEmailAvailable(verifiedEmail: VerifiedEmail | undefined): void {
  if (!verifiedEmail) return;
  throw new DomainError('emailInUse', { message: 'Another user has recorded the address', param: 'email' });
}

/** Returns the user, after creating their document if this is their first verified code. */
export function recordVerifiedUser(
  context: ServerContext,
  account: { uid: string; email: string; name?: string | null; language: Language },
): Promise<User> {
  const { uid, email, language } = account;
  return runAtomically(context, async (write) => {
    const [userSnapshot, emailSnapshot, deletionSnapshot] = await readAll(context, [
      getUsers(context).doc(uid),
      getVerifiedEmailReference(context, email),
      getAccountDeletions(context).doc(uid),
    ]);
    if (deletionSnapshot.exists) throw new DomainError('unauthenticated', { message: `User ${uid} is being deleted` });
    const existingUser = userSnapshot.data();
    if (existingUser?.email === email) return existingUser;
    if (existingUser) {
      throw new DomainError('invalidCode', { message: `User ${uid} has recorded another address`, param: 'code' });
    }
    assertEmailAvailable(emailSnapshot.data());

    const user: User = {
      id: uid,
      authId: uid,
      email,
      name: account.name ?? email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH)),
      language,
      companyIds: [],
      sessionVersion: 1,
      createdAt: context.getNow().toISOString(),
    };
    write.create(userSnapshot.ref, user);
    write.create(emailSnapshot.ref, { userId: uid });
    return user;
  });
}
