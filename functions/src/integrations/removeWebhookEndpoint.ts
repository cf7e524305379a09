import { writeAudit } from '../audit/writeAudit';
import type { Handler } from '../callables/handler';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { getCollection, getCompanies, requireData } from '../core/references';
import { getWebhookSecretReference } from './webhookSecrets';

/** The endpoint's pending deliveries fail, unsent, when they are next due. */
export const removeWebhookEndpoint: Handler<'removeWebhookEndpoint'> = (context, { endpointId }) =>
  runCompanyWrite(context, async (write, company) => {
    const endpointSnapshot = await getCollection(context, company.id, 'webhookEndpoints').doc(endpointId).get();
    const { host } = new URL(requireData(endpointSnapshot).url);
    const webhookEndpointIds = company.webhookEndpointIds.filter((id) => id !== endpointId);

    write.updateUnchecked(getCompanies(context).doc(company.id), { webhookEndpointIds });
    write.delete(endpointSnapshot);
    write.deleteUnchecked(getWebhookSecretReference(context, company.id, endpointId));
    writeAudit(write, context, { action: 'webhook.removed', target: endpointId, targetLabel: host });
  });
