import type { RouteDefinition } from '@/navigation/types';

export const accountRoutes: RouteDefinition[] = [];
