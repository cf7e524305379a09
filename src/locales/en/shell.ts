import type { shell as ptBR } from '../pt-BR/shell';

export const shell: typeof ptBR = {};
