import type { alerts as ptBR } from '../pt-BR/alerts';

export const alerts: typeof ptBR = {};
