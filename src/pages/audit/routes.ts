import type { RouteDefinition } from '@/navigation/types';

export const auditRoutes: RouteDefinition[] = [];
