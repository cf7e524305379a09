import type { onboarding as ptBR } from '../pt-BR/onboarding';

export const onboarding: typeof ptBR = {};
