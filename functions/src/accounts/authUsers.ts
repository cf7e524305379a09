import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import type { ServerContext } from '../core/context';

export async function findAuthUser(
  context: ServerContext,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  return (await context.auth.getUsers([identifier])).users[0];
}
