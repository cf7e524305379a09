import { writeAudit } from '../audit/writeAudit';
import type { Handler } from '../callables/handler';
import { runAtomically } from '../core/atomicWrite';
import { getCollection, getCompanies, readAll, requireData } from '../core/references';
import { getWebhookSecretReference } from './webhookSecrets';

/** The endpoint's pending deliveries fail, unsent, when they are next due. */
export const removeWebhookEndpoint: Handler<'removeWebhookEndpoint'> = (context, { endpointId }) =>
  runAtomically(context, async (write) => {
    const companyId = context.company.id;
    const [companySnapshot, endpointSnapshot] = await readAll(context, [
      getCompanies(context).doc(companyId),
      getCollection(context, companyId, 'webhookEndpoints').doc(endpointId),
    ]);
    const { host } = new URL(requireData(endpointSnapshot).url);
    const webhookEndpointIds = requireData(companySnapshot).webhookEndpointIds.filter((id) => id !== endpointId);

    write.update(companySnapshot, { webhookEndpointIds });
    write.delete(endpointSnapshot);
    write.deleteUnchecked(getWebhookSecretReference(context, companyId, endpointId));
    writeAudit(write, context, { action: 'webhook.removed', target: endpointId, targetLabel: host });
  });
