import type { RouteDefinition } from '@/navigation/types';

export const integrationsRoutes: RouteDefinition[] = [];
