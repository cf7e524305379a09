import type { ApiKey, WebhookDelivery, WebhookEndpoint } from '@vintem/domain';

import { buildQuery, type QuerySource } from './live/sources';

/** Active keys first, then newest first. */
export function getApiKeysQuery(companyId: string): QuerySource<ApiKey> {
  return buildQuery(companyId, 'apiKeys', {
    orderBy: [
      ['revoked', 'asc'],
      ['createdAt', 'desc'],
    ],
  });
}

/** Oldest first. */
export function getWebhookEndpointsQuery(companyId: string): QuerySource<WebhookEndpoint> {
  return buildQuery(companyId, 'webhookEndpoints', { orderBy: [['createdAt', 'asc']] });
}

/** Newest first. */
export function getWebhookDeliveriesQuery(endpoint: WebhookEndpoint, limit?: number): QuerySource<WebhookDelivery> {
  return buildQuery(endpoint.companyId, 'webhookDeliveries', {
    where: [['endpointId', '==', endpoint.id]],
    orderBy: [['createdAt', 'desc']],
    limit,
  });
}
