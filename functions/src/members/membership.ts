import { canReceiveAlert, DomainError, type Member } from '@vintem/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext, UserContext } from '../core/context';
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

/** Call it in a write that is serialized on the company, or two owners could each leave the other as the last. */
export async function assertOwnerRemains(
  context: ServerContext,
  member: Member,
  newAccess: MemberAccess | null,
): Promise<void> {
  if (!losesOwnership(member, newAccess)) return;
  const owners = await getCollection(context, member.companyId, 'members').where('role', '==', 'owner').limit(2).get();
  if (owners.docs.some((owner) => owner.id !== member.id)) return;
  throw new DomainError('lastOwner', { message: `Member ${member.id} is the company's only owner` });
}

/** Deletes what `member` loses with `newAccess`, which is null for a removal: alerts, and ownership invitations sent. */
export async function deleteRevokedDocuments(
  write: AtomicWrite,
  context: ServerContext,
  member: Member,
  newAccess: MemberAccess | null,
): Promise<void> {
  const alerts = await getCollection(context, member.companyId, 'alerts').where('recipientId', '==', member.id).get();
  for (const alert of alerts.docs) {
    if (!newAccess || !canReceiveAlert(newAccess, alert.data())) write.deleteUnchecked(alert.ref);
  }

  if (!losesOwnership(member, newAccess)) return;
  const ownershipInvitations = await getCollection(context, member.companyId, 'invitations')
    .where('senderId', '==', member.id)
    .where('role', '==', 'owner')
    .get();
  for (const invitation of ownershipInvitations.docs) write.deleteUnchecked(invitation.ref);
}

function losesOwnership(member: Member, newAccess: MemberAccess | null): boolean {
  return member.role === 'owner' && newAccess?.role !== 'owner';
}
