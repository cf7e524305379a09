import type { receivables as ptBR } from '../pt-BR/receivables';

export const receivables: typeof ptBR = {};
