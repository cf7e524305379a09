import { randomUUID } from 'node:crypto';
import { canReceiveAlert, type Alert } from '@vintem/domain';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';
import { withRetention } from '../core/retention';

/** Writes one alert for each member who may see its subject. */
export async function writeAlerts(
  write: AtomicWrite,
  context: ServerContext,
  alert: Pick<Alert, 'companyId' | 'unitId' | 'content'>,
): Promise<void> {
  const members = await getCollection(context, alert.companyId, 'members').get();
  const recipients = members.docs.map((snapshot) => snapshot.data()).filter((member) => canReceiveAlert(member, alert));
  const createdAt = context.getNow().toISOString();

  for (const recipient of recipients) {
    const id = randomUUID();
    write.create(
      getCollection(context, alert.companyId, 'alerts').doc(id),
      withRetention(context, 'alerts', { ...alert, id, recipientId: recipient.id, read: false, createdAt }),
    );
  }
}
