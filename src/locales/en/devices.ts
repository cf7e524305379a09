import type { devices as ptBR } from '../pt-BR/devices';

export const devices: typeof ptBR = {};
