export type IntegrationsParams = {
  ApiKeys: undefined;
  NewApiKey: undefined;
  Webhooks: undefined;
  NewWebhook: undefined;
  WebhookDetail: { endpointId: string };
};
