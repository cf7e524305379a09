import { en } from './en';
import { ptBR } from './pt-BR';

export const translations = { 'pt-BR': ptBR, en };

export type Language = keyof typeof translations;
export type Translation = typeof ptBR;
