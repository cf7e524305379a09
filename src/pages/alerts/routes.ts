import type { RouteDefinition } from '@/navigation/types';

import { AlertsScreen } from './AlertsScreen';
import { FeeChangeScreen } from './FeeChangeScreen';

export const alertsRoutes: RouteDefinition[] = [
  { name: 'Alerts', component: AlertsScreen, access: 'viewSales', path: 'alerts' },
  { name: 'AlertsTab', component: AlertsScreen, access: 'viewSales' },
  { name: 'FeeChange', component: FeeChangeScreen, access: 'manageCompany' },
];
