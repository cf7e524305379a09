import type { RouteDefinition } from '@/navigation/types';

export const statementRoutes: RouteDefinition[] = [];
