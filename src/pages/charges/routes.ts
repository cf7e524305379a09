import type { RouteDefinition } from '@/navigation/types';

export const chargesRoutes: RouteDefinition[] = [];
