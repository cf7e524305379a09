import type { companiesErrors as ptBR } from '@/locales/pt-BR/errors/companies';

export const companiesErrors: typeof ptBR = {};
