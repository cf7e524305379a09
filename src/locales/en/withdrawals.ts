import type { withdrawals as ptBR } from '../pt-BR/withdrawals';

export const withdrawals: typeof ptBR = {};
