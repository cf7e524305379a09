import type { ServerContext } from '../core/context';
import { runJobStep } from '../core/job';
import { readPages } from '../core/pagination';
import { getCollectionGroup } from '../core/references';
import { deliverWebhook } from './deliverWebhook';

/** A page is sent concurrently, so slow endpoints cost it one timeout. */
const PAGE_SIZE = 100;

/** Sends every due delivery, including first attempts whose trigger never ran. */
export async function retryWebhooks(context: ServerContext): Promise<void> {
  const dueDeliveries = getCollectionGroup(context, 'webhookDeliveries')
    .where('nextAttemptAt', '<=', context.getNow().toISOString())
    .orderBy('nextAttemptAt');

  for await (const page of readPages(dueDeliveries, PAGE_SIZE)) {
    await Promise.all(
      page.map((snapshot) => {
        const { companyId, id } = snapshot.data();
        return runJobStep(context, { companyId, deliveryId: id }, () => deliverWebhook(context, companyId, id));
      }),
    );
  }
}
