import type { Handlers } from '../callables/handler';
import type { Job } from '../core/job';
import { addWebhookEndpoint } from './addWebhookEndpoint';
import { createApiKey } from './createApiKey';
import { removeWebhookEndpoint } from './removeWebhookEndpoint';
import { resendWebhookDelivery } from './resendWebhookDelivery';
import { retryWebhooks } from './retryWebhooks';
import { revokeApiKey } from './revokeApiKey';
import { sendTestWebhook } from './sendTestWebhook';

export const integrationHandlers = {
  createApiKey,
  revokeApiKey,
  addWebhookEndpoint,
  removeWebhookEndpoint,
  sendTestWebhook,
  resendWebhookDelivery,
} satisfies Partial<Handlers>;

export const integrationJobs = {
  retryWebhooks: { schedule: '* * * * *', run: retryWebhooks },
} satisfies Record<string, Job>;
