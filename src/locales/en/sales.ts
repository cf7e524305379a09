import type { sales as ptBR } from '../pt-BR/sales';

export const sales: typeof ptBR = {};
