import type { SessionClaims, User } from '@vintem/domain';
import type { Handler } from '../callables/handler';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getUsers, requireData } from '../core/references';

/** The claims live in the token only. Stored on the account, they would reach password sign-ins too. */
export async function createSession(context: ServerContext, user: User): Promise<{ customToken: string }> {
  const claims: SessionClaims = { codeVerified: true, sessionVersion: user.sessionVersion };
  return { customToken: await context.auth.createCustomToken(user.id, claims) };
}

/** Returns the user with the new `sessionVersion`. ID tokens outlive their refresh tokens, so both are revoked. */
export async function revokeSessions(context: ServerContext, userId: string): Promise<User> {
  await context.auth.revokeRefreshTokens(userId);
  return runAtomically(context, async (write) => {
    const snapshot = await getUsers(context).doc(userId).get();
    const user = requireData(snapshot);
    const sessionVersion = user.sessionVersion + 1;
    write.update(snapshot, { sessionVersion });
    return { ...user, sessionVersion };
  });
}

export const signOutEverywhere: Handler<'signOutEverywhere'> = async (context) => {
  await revokeSessions(context, context.user.id);
};
