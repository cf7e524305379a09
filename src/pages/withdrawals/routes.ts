import type { RouteDefinition } from '@/navigation/types';

export const withdrawalsRoutes: RouteDefinition[] = [];
