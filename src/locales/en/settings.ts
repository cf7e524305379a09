import type { settings as ptBR } from '../pt-BR/settings';

export const settings: typeof ptBR = {};
