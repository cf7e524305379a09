import { type Member } from '@vintem/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import type { UserContext } from '../core/context';
import { getCollection, getUsers } from '../core/references';

export type MemberAccess = Pick<Member, 'role' | 'unitIds'>;

/** Owners have every unit, so they list none. */
export function normalizeAccess({ role, unitIds }: MemberAccess): MemberAccess {
  return { role, unitIds: role === 'owner' ? [] : [...new Set(unitIds)] };
}

/** Makes the caller a member. */
export function writeNewMember(
  write: AtomicWrite,
  context: UserContext,
  { companyId, role, unitIds }: MemberAccess & { companyId: string },
): void {
  const { id, name, email } = context.user;
  const createdAt = context.getNow().toISOString();
  const member: Member = { id, companyId, name, email, role, unitIds, createdAt };
  write.create(getCollection(context, companyId, 'members').doc(id), member);
  write.updateUnchecked(getUsers(context).doc(id), { companyIds: FieldValue.arrayUnion(companyId) });
}
