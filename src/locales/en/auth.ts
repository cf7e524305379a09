import type { auth as ptBR } from '../pt-BR/auth';

export const auth: typeof ptBR = {};
