import type { RouteDefinition } from '@/navigation/types';

import { HomeScreen } from './HomeScreen';

export const homeRoutes: RouteDefinition[] = [
  { name: 'Home', component: HomeScreen, access: 'viewSales', path: 'home' },
];
