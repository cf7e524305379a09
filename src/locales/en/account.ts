import type { account as ptBR } from '../pt-BR/account';

export const account: typeof ptBR = {};
