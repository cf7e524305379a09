import type { fees as ptBR } from '../pt-BR/fees';

export const fees: typeof ptBR = {};
