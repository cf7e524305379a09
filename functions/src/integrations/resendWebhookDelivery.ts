import type { Handler } from '../callables/handler';
import { runAtomically } from '../core/atomicWrite';
import { getCollection, requireData } from '../core/references';
import { deliverWebhook } from './deliverWebhook';

/** Makes one attempt now, under the same `webhook-id`. Its outcome is in the delivery, never an error of this call. */
export const resendWebhookDelivery: Handler<'resendWebhookDelivery'> = async (context, { deliveryId }) => {
  const companyId = context.company.id;
  await runAtomically(context, async (write) => {
    const snapshot = await getCollection(context, companyId, 'webhookDeliveries').doc(deliveryId).get();
    const { endpointId } = requireData(snapshot);
    requireData(await getCollection(context, companyId, 'webhookEndpoints').doc(endpointId).get());
    write.update(snapshot, { status: 'pending', nextAttemptAt: context.getNow().toISOString() });
  });
  await deliverWebhook(context, companyId, deliveryId);
};
