import type { RouteDefinition } from '@/navigation/types';

export const feesRoutes: RouteDefinition[] = [];
