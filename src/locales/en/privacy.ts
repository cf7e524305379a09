import type { privacy as ptBR } from '../pt-BR/privacy';

export const privacy: typeof ptBR = {};
