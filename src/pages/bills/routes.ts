import type { RouteDefinition } from '@/navigation/types';

import { BillPaymentDetailScreen } from './BillPaymentDetailScreen';
import { BillsScreen } from './BillsScreen';
import { PayBillScreen } from './PayBillScreen';
import { ScanBillScreen } from './ScanBillScreen';

export const billsRoutes: RouteDefinition[] = [
  { name: 'PayBill', component: PayBillScreen, access: 'sendPayout', path: 'bills/pay' },
  { name: 'ScanBill', component: ScanBillScreen, access: 'sendPayout' },
  { name: 'Bills', component: BillsScreen, access: 'viewFinances', path: 'bills' },
  {
    name: 'BillPaymentDetail',
    component: BillPaymentDetailScreen,
    access: 'viewFinances',
    path: 'bills/payments/:billPaymentId',
  },
];
