import type { members as ptBR } from '../pt-BR/members';

export const members: typeof ptBR = {};
