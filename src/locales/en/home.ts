import type { home as ptBR } from '../pt-BR/home';

export const home: typeof ptBR = {};
