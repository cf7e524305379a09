import type { salesErrors as ptBR } from '@/locales/pt-BR/errors/sales';

export const salesErrors: typeof ptBR = {};
