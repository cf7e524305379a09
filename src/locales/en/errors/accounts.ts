import type { accountsErrors as ptBR } from '@/locales/pt-BR/errors/accounts';

export const accountsErrors: typeof ptBR = {};
