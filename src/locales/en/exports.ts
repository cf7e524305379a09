import type { exportsText as ptBR } from '../pt-BR/exports';

export const exportsText: typeof ptBR = {};
