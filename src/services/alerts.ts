import type { Alert, Member } from '@vintem/domain';

import { buildQuery, type QuerySource } from './live/sources';

export function getUnreadAlertsQuery(member: Member, limit: number): QuerySource<Alert> {
  return buildQuery(member.companyId, 'alerts', {
    where: [
      ['recipientId', '==', member.id],
      ['read', '==', false],
    ],
    orderBy: [['createdAt', 'desc']],
    limit,
  });
}
