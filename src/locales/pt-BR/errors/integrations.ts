export const integrationsErrors = {
  apiKeyLimitReached: 'Você já tem 20 chaves ativas. Revogue uma que não usa mais para criar outra.',
  invalidWebhookUrl:
    'Informe um endereço público que comece com https://, sem usuário e senha. Exemplo: https://sualoja.com.br/webhooks',
  webhookAlreadyAdded: 'Esse endereço já está cadastrado. Para gerar um novo segredo, remova-o e adicione de novo.',
  webhookLimitReached: 'Você já tem 5 webhooks. Remova um para adicionar outro.',
};
