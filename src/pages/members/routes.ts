import type { RouteDefinition } from '@/navigation/types';

export const membersRoutes: RouteDefinition[] = [];
