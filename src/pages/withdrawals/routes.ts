import type { RouteDefinition } from '@/navigation/types';

import { SaleRefundDetailScreen } from './SaleRefundDetailScreen';

export const withdrawalsRoutes: RouteDefinition[] = [
  { name: 'SaleRefundDetail', component: SaleRefundDetailScreen, access: 'viewFinances' },
];
