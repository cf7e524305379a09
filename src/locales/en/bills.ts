import type { bills as ptBR } from '../pt-BR/bills';

export const bills: typeof ptBR = {};
