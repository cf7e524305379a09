import type { RouteDefinition } from '@/navigation/types';

import { ChargeScreen } from './ChargeScreen';
import { NewChargeScreen } from './NewChargeScreen';

export const chargesRoutes: RouteDefinition[] = [
  { name: 'NewCharge', component: NewChargeScreen, access: 'createCharge', path: 'charges/new' },
  { name: 'Charge', component: ChargeScreen, access: 'viewSales', path: 'charges/:saleId' },
];
