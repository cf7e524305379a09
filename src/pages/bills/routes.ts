import type { RouteDefinition } from '@/navigation/types';

export const billsRoutes: RouteDefinition[] = [];
