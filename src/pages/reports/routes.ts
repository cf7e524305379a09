import type { RouteDefinition } from '@/navigation/types';

export const reportsRoutes: RouteDefinition[] = [];
