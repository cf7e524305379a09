export const integrationErrorCodes = [
  'apiKeyLimitReached',
  'invalidWebhookUrl',
  'webhookAlreadyAdded',
  'webhookLimitReached',
] as const;
