import type { RouteDefinition } from '@/navigation/types';

export const settingsRoutes: RouteDefinition[] = [];
