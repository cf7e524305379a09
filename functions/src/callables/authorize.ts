import { DomainError, hasPermission, type OperationAccess, type User } from '@vintem/domain';
import type { MemberContext, PasswordContext, ServerContext, UserContext } from '../core/context';
import { getCollection, getCompanies, getUsers, readAll } from '../core/references';

/** A verified ID token. */
export interface Caller {
  uid: string;
  token: Record<string, unknown>;
}

/** Roles come from the member document on each call, never from the token, so a removal takes effect at once. */
export async function authorizeCaller(
  context: ServerContext,
  call: { access: OperationAccess; caller: Caller | undefined; companyId: string | null | undefined },
): Promise<ServerContext | PasswordContext | UserContext | MemberContext> {
  const { access, caller, companyId } = call;
  if (access === 'public') return context;
  if (!caller) throw new DomainError('unauthenticated', { message: 'The call has no ID token' });
  if (access === 'password') return { ...context, uid: caller.uid };
  if (caller.token.codeVerified !== true) {
    throw new DomainError('unauthenticated', { message: 'The ID token lacks the codeVerified claim' });
  }

  const userReference = getUsers(context).doc(caller.uid);
  if (access === 'user') return { ...context, user: requireCurrentSession(caller, (await userReference.get()).data()) };

  if (!companyId) throw new DomainError('invalidRequest', { message: 'companyId is required', param: 'companyId' });
  const [userSnapshot, companySnapshot, memberSnapshot] = await readAll(context, [
    userReference,
    getCompanies(context).doc(companyId),
    getCollection(context, companyId, 'members').doc(caller.uid),
  ]);
  const user = requireCurrentSession(caller, userSnapshot.data());
  const company = companySnapshot.data();
  const member = memberSnapshot.data();
  if (!company || !member || !hasPermission(member.role, access)) {
    throw new DomainError('permissionDenied', { message: `The caller lacks ${access} in company ${companyId}` });
  }
  return { ...context, user, company, actor: member };
}

function requireCurrentSession(caller: Caller, user: User | undefined): User {
  if (user && user.sessionVersion === caller.token.sessionVersion) return user;
  throw new DomainError('sessionRevoked', { message: "The token's sessionVersion is not the user's current one" });
}
