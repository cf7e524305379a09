import type { RouteDefinition } from '@/navigation/types';

export const homeRoutes: RouteDefinition[] = [];
