import type { RouteDefinition } from '@/navigation/types';
import { FeesScreen } from './FeesScreen';

export const feesRoutes: RouteDefinition[] = [
  { name: 'Fees', component: FeesScreen, access: 'viewFinances', path: 'fees' },
];
