import type { integrationsErrors as ptBR } from '@/locales/pt-BR/errors/integrations';

export const integrationsErrors: typeof ptBR = {};
