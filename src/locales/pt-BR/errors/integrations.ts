export const integrationsErrors = {};
