import { randomBytes, randomUUID } from 'node:crypto';
import { DomainError, MAX_WEBHOOK_ENDPOINTS } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import type { Handler } from '../callables/handler';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { assertCompanyWritable } from '../core/access';
import { encryptText } from '../core/cryptography';
import { getCollection, getCompanies } from '../core/references';
import { parseWebhookUrl } from './parseWebhookUrl';
import { getWebhookSecretReference } from './webhookSecrets';

const SECRET_BYTES = 32;

export const addWebhookEndpoint: Handler<'addWebhookEndpoint'> = async (context, request) => {
  const url = parseWebhookUrl(request.url, context.config.WEBHOOK_ALLOWED_ORIGINS);
  const companyId = context.company.id;
  const endpoints = getCollection(context, companyId, 'webhookEndpoints');
  const endpointId = randomUUID();
  const secret = `whsec_${randomBytes(SECRET_BYTES).toString('base64')}`;

  await runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const { webhookEndpointIds } = company;
    if (!(await endpoints.where('url', '==', url.href).get()).empty) {
      throw new DomainError('webhookAlreadyAdded', { message: 'An endpoint with this url exists', param: 'url' });
    }
    if (webhookEndpointIds.length >= MAX_WEBHOOK_ENDPOINTS) {
      const message = `A company has at most ${MAX_WEBHOOK_ENDPOINTS} endpoints`;
      throw new DomainError('webhookLimitReached', { message });
    }

    write.updateUnchecked(getCompanies(context).doc(companyId), {
      webhookEndpointIds: [...webhookEndpointIds, endpointId],
    });
    write.create(endpoints.doc(endpointId), {
      id: endpointId,
      companyId,
      url: url.href,
      createdAt: context.getNow().toISOString(),
    });
    write.create(getWebhookSecretReference(context, companyId, endpointId), {
      ciphertext: encryptText(context.config, secret, endpointId),
    });
    // The path or query can hold a token, so the audit log keeps only the host.
    writeAudit(write, context, { action: 'webhook.added', target: endpointId, targetLabel: url.host });
  });
  return { endpointId, secret };
};
