import type { RouteDefinition } from '@/navigation/types';

export const moreRoutes: RouteDefinition[] = [];
