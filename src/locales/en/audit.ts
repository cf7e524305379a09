import type { audit as ptBR } from '../pt-BR/audit';

export const audit: typeof ptBR = {};
