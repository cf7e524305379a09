export type IntegrationsParams = {
  ApiKeys: undefined;
  NewApiKey: undefined;
  Webhooks: undefined;
  WebhookDetail: { endpointId: string };
};
