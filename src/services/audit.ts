import type { AuditAction, AuditEvent } from '@vintem/domain';

import { buildQuery, type QuerySource } from './live/sources';

interface AuditFilters {
  /** Undefined for every actor. Null is the payment provider. */
  userId: string | null | undefined;
  actions: AuditAction[] | undefined;
}

/** Newest first. */
export function getAuditEventsQuery(companyId: string, { userId, actions }: AuditFilters): QuerySource<AuditEvent> {
  return buildQuery(companyId, 'auditEvents', {
    where: [userId !== undefined && ['userId', '==', userId], actions !== undefined && ['action', 'in', actions]],
    orderBy: [['at', 'desc']],
  });
}
