import type { RouteDefinition } from '@/navigation/types';

export const alertsRoutes: RouteDefinition[] = [];
