import type { Handler } from '../callables/handler';
import { runAtomically } from '../core/atomicWrite';
import { getCollection, requireData } from '../core/references';
import { enqueueWebhookEvent } from './enqueueWebhookEvent';

export const sendTestWebhook: Handler<'sendTestWebhook'> = async (context, { endpointId }) => {
  const { id } = context.company;
  const endpoint = requireData(await getCollection(context, id, 'webhookEndpoints').doc(endpointId).get());
  await runAtomically(context, (write) => {
    enqueueWebhookEvent(write, context, { id, webhookEndpointIds: [endpoint.id] }, { kind: 'test' });
  });
};
