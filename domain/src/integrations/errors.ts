export const integrationErrorCodes = ['apiKeyLimitReached', 'invalidWebhookUrl', 'webhookLimitReached'] as const;
