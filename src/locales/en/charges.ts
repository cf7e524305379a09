import type { charges as ptBR } from '../pt-BR/charges';

export const charges: typeof ptBR = {};
