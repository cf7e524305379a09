import type { RouteDefinition } from '@/navigation/types';
import { MoreScreen } from './MoreScreen';

export const moreRoutes: RouteDefinition[] = [
  { name: 'More', component: MoreScreen, access: 'viewSales', path: 'more' },
];
