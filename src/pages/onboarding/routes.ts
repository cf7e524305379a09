import type { RouteDefinition } from '@/navigation/types';

export const onboardingRoutes: RouteDefinition[] = [];
