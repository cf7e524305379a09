import type { RouteDefinition } from '@/navigation/types';

export const devicesRoutes: RouteDefinition[] = [];
