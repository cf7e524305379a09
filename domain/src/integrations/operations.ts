import { z } from 'zod';
import { MAX_UNITS_PER_MEMBER } from '../companies/operations';
import { idSchema, nameSchema } from '../fields';
import type { OperationDefinition } from '../operationDefinition';
import { apiScopes } from './documents';

/** Revoked keys do not count. */
export const MAX_API_KEYS = 20;
export const MAX_WEBHOOK_ENDPOINTS = 5;

export const integrationOperations = {
  createApiKey: {
    callable: 'manageApiKey',
    access: 'manageIntegrations',
    request: z.object({
      name: nameSchema,
      scopes: z.array(z.enum(apiScopes)).max(apiScopes.length),
      unitIds: z.array(idSchema).min(1, 'unitsRequired').max(MAX_UNITS_PER_MEMBER, 'tooManyUnits').nullable(),
    }),
    response: z.object({ apiKeyId: z.string(), key: z.string() }),
  },
  revokeApiKey: {
    callable: 'manageApiKey',
    access: 'manageIntegrations',
    request: z.object({ apiKeyId: idSchema }),
    response: z.null(),
  },
  addWebhookEndpoint: {
    callable: 'manageWebhook',
    access: 'manageIntegrations',
    request: z.object({ url: z.string().trim().min(1, 'required').max(500, 'invalidWebhookUrl') }),
    response: z.object({ endpointId: z.string(), secret: z.string() }),
  },
  removeWebhookEndpoint: {
    callable: 'manageWebhook',
    access: 'manageIntegrations',
    request: z.object({ endpointId: idSchema }),
    response: z.null(),
  },
  sendTestWebhook: {
    callable: 'manageWebhook',
    access: 'manageIntegrations',
    request: z.object({ endpointId: idSchema }),
    response: z.null(),
  },
  resendWebhookDelivery: {
    callable: 'manageWebhook',
    access: 'manageIntegrations',
    request: z.object({ deliveryId: idSchema }),
    response: z.null(),
  },
} satisfies Record<string, OperationDefinition>;
