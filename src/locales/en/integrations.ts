import type { integrations as ptBR } from '../pt-BR/integrations';

export const integrations: typeof ptBR = {};
