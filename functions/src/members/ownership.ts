import { DomainError, type Member } from '@vintem/domain';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';

export async function isSoleOwner(context: ServerContext, companyId: string, userId: string): Promise<boolean> {
  const owners = await getCollection(context, companyId, 'members').where('role', '==', 'owner').limit(2).get();
  return owners.size === 1 && owners.docs[0]?.id === userId;
}

/**
 * Throws `errorCode` if `member` is the only owner, and deletes the ownership invitations that they sent.
 * Call it in a write that is serialized on the company, or two owners could each leave the other as the last.
 */
export async function revokeOwnership(
  write: AtomicWrite,
  context: ServerContext,
  member: Member,
  errorCode: 'lastOwner' | 'soleOwner',
): Promise<void> {
  if (member.role !== 'owner') return;
  const { id, companyId } = member;
  if (await isSoleOwner(context, companyId, id)) {
    throw new DomainError(errorCode, { message: `Member ${id} is the only owner of company ${companyId}` });
  }

  const invitations = await getCollection(context, companyId, 'invitations')
    .where('senderId', '==', id)
    .where('role', '==', 'owner')
    .get();
  for (const invitation of invitations.docs) write.deleteUnchecked(invitation.ref);
}
