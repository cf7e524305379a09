import type { RouteDefinition } from '@/navigation/types';

export const salesRoutes: RouteDefinition[] = [];
