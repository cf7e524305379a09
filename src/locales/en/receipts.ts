import type { receipts as ptBR } from '../pt-BR/receipts';

export const receipts: typeof ptBR = {};
