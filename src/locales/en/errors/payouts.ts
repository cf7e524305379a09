import type { payoutsErrors as ptBR } from '@/locales/pt-BR/errors/payouts';

export const payoutsErrors: typeof ptBR = {};
