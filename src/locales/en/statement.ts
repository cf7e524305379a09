import type { statement as ptBR } from '../pt-BR/statement';

export const statement: typeof ptBR = {};
