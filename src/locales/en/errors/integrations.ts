import type { integrationsErrors as ptBR } from '@/locales/pt-BR/errors/integrations';

export const integrationsErrors: typeof ptBR = {
  apiKeyLimitReached: 'You already have 20 active keys. Revoke one you no longer use to create another.',
  invalidWebhookUrl:
    'Enter a public address that starts with https://, with no user name or password. Example: https://yourstore.com/webhooks',
  webhookAlreadyAdded: 'This address has already been added. To get a new secret, remove it and add it again.',
  webhookLimitReached: 'You already have 5 webhooks. Remove one to add another.',
};
