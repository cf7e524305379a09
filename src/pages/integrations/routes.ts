import type { RouteDefinition } from '@/navigation/types';

import { ApiKeysScreen } from './ApiKeysScreen';
import { NewApiKeyScreen } from './NewApiKeyScreen';
import { NewWebhookScreen } from './NewWebhookScreen';
import { WebhookDetailScreen } from './WebhookDetailScreen';
import { WebhooksScreen } from './WebhooksScreen';

export const integrationsRoutes: RouteDefinition[] = [
  { name: 'ApiKeys', component: ApiKeysScreen, access: 'manageIntegrations', path: 'api-keys' },
  { name: 'NewApiKey', component: NewApiKeyScreen, access: 'manageIntegrations' },
  { name: 'Webhooks', component: WebhooksScreen, access: 'manageIntegrations', path: 'webhooks' },
  { name: 'NewWebhook', component: NewWebhookScreen, access: 'manageIntegrations' },
  { name: 'WebhookDetail', component: WebhookDetailScreen, access: 'manageIntegrations', path: 'webhooks/:endpointId' },
];
