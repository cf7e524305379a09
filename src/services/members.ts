import type { Invitation, Member } from '@vintem/domain';

import { buildQuery, type QuerySource } from './live/sources';

export function getMembersQuery(companyId: string): QuerySource<Member> {
  return buildQuery(companyId, 'members');
}

/** Newest first. */
export function getInvitationsQuery(companyId: string): QuerySource<Invitation> {
  return buildQuery(companyId, 'invitations', { orderBy: [['createdAt', 'desc']] });
}
