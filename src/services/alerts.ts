import type { Alert, Member } from '@vintem/domain';

import type { Database } from './live/database';
import { buildDocument, buildQuery, type DocumentSource, type QuerySource } from './live/sources';

const MARK_READ_PAGE_SIZE = 100;

/** Newest first. */
export function getAlertsQuery(member: Member): QuerySource<Alert> {
  return buildQuery(member.companyId, 'alerts', {
    where: [['recipientId', '==', member.id]],
    orderBy: [['createdAt', 'desc']],
  });
}

export function getUnreadAlertsQuery(member: Member, limit?: number): QuerySource<Alert> {
  return buildQuery(member.companyId, 'alerts', {
    where: [
      ['recipientId', '==', member.id],
      ['read', '==', false],
    ],
    orderBy: [['createdAt', 'desc']],
    limit,
  });
}

export function getAlertDocument(companyId: string, alertId: string): DocumentSource<Alert> {
  return buildDocument(companyId, 'alerts', alertId);
}

export function markAlertsRead(database: Database, alerts: Alert[]): Promise<void> {
  return database.updateDocuments(
    alerts.map(({ companyId, id }) => getAlertDocument(companyId, id)),
    { read: true },
  );
}

/** Pages through the server's unread alerts, so it also covers those that no list has loaded. */
export async function markAllAlertsRead(database: Database, member: Member): Promise<void> {
  for await (const alerts of database.readPages(getUnreadAlertsQuery(member), MARK_READ_PAGE_SIZE)) {
    await markAlertsRead(database, alerts);
  }
}
