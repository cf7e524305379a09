import type { RouteDefinition } from '@/navigation/types';

export const receivablesRoutes: RouteDefinition[] = [];
