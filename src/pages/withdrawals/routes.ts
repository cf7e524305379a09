import type { RouteDefinition } from '@/navigation/types';

import { SaleRefundDetailScreen } from './SaleRefundDetailScreen';
import { WithdrawalDetailScreen } from './WithdrawalDetailScreen';
import { WithdrawalHistoryScreen } from './WithdrawalHistoryScreen';
import { WithdrawScreen } from './WithdrawScreen';

export const withdrawalsRoutes: RouteDefinition[] = [
  { name: 'Withdraw', component: WithdrawScreen, access: 'sendPayout', path: 'withdraw' },
  { name: 'WithdrawalHistory', component: WithdrawalHistoryScreen, access: 'viewFinances', path: 'withdrawals' },
  {
    name: 'WithdrawalDetail',
    component: WithdrawalDetailScreen,
    access: 'viewFinances',
    path: 'withdrawals/:withdrawalId',
  },
  { name: 'SaleRefundDetail', component: SaleRefundDetailScreen, access: 'viewFinances' },
];
