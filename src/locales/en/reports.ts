import type { reports as ptBR } from '../pt-BR/reports';

export const reports: typeof ptBR = {};
