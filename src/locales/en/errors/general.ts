import type { generalErrors as ptBR } from '@/locales/pt-BR/errors/general';

export const generalErrors: typeof ptBR = {};
