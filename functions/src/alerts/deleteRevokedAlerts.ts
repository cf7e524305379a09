import { canReceiveAlert } from '@vintem/domain';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { getCollection } from '../core/references';

/**
 * Deletes the alerts that the user may not see with their current membership, or all of them if they have none.
 * Call it after the access change has committed: 180 days of alerts can exceed the 10 MiB of one commit.
 */
export async function deleteRevokedAlerts(context: ServerContext, companyId: string, userId: string): Promise<void> {
  const member = (await getCollection(context, companyId, 'members').doc(userId).get()).data();
  for await (const page of readPages(getCollection(context, companyId, 'alerts').where('recipientId', '==', userId))) {
    await runAtomically(context, (write) => {
      for (const alert of page) {
        if (!member || !canReceiveAlert(member, alert.data())) write.deleteUnchecked(alert.ref);
      }
    });
  }
}
