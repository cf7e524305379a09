import type { RouteDefinition } from '@/navigation/types';

import { SaleDetailScreen } from './SaleDetailScreen';
import { SalesScreen } from './SalesScreen';

export const salesRoutes: RouteDefinition[] = [
  { name: 'Sales', component: SalesScreen, access: 'viewSales', path: 'sales' },
  { name: 'SaleDetail', component: SaleDetailScreen, access: 'viewSales', path: 'sales/:saleId' },
];
