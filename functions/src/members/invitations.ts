import { DomainError, INVITATION_LIFETIME_DAYS, type Invitation } from '@vintem/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext, UserContext } from '../core/context';
import { getCollection } from '../core/references';

const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * 86_400_000;

export function computeInvitationExpiry(context: ServerContext): string {
  return new Date(context.getNow().getTime() + INVITATION_LIFETIME_MS).toISOString();
}

/** False once the invitation has expired, or offers ownership from a sender who is no longer an owner. */
export async function isInvitationValid(context: ServerContext, invitation: Invitation): Promise<boolean> {
  if (invitation.expiresAt <= context.getNow().toISOString()) return false;
  if (invitation.role !== 'owner') return true;
  const sender = await getCollection(context, invitation.companyId, 'members').doc(invitation.senderId).get();
  return sender.data()?.role === 'owner';
}

/** The snapshot may be of a missing document. An invitation to another address is refused. */
export async function readOwnInvitation(
  context: UserContext,
  { companyId, invitationId }: { companyId: string; invitationId: string },
): Promise<DocumentSnapshot<Invitation>> {
  const snapshot = await getCollection(context, companyId, 'invitations').doc(invitationId).get();
  if (!snapshot.exists || snapshot.data()?.email === context.user.email) return snapshot;
  throw new DomainError('notFound', { message: `No invitation ${invitationId} for the caller's address` });
}
