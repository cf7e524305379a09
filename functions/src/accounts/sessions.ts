import type { SessionClaims, User } from '@vintem/domain';
import type { ServerContext } from '../core/context';

/** The claims live in the token only. Stored on the account, they would reach password sign-ins too. */
export async function createSession(
  context: ServerContext,
  user: Pick<User, 'id' | 'sessionVersion'>,
): Promise<{ customToken: string }> {
  const claims: SessionClaims = { codeVerified: true, sessionVersion: user.sessionVersion };
  return { customToken: await context.auth.createCustomToken(user.id, claims) };
}
