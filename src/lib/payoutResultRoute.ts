import type { PayoutKind } from '@vintem/domain';

import type { PayoutOrigin } from '@/navigation/params/withdrawals';
import type { StackParams } from '@/navigation/types';

type ResultRouteName = 'WithdrawalDetail' | 'BillPaymentDetail' | 'SaleRefundDetail';
type ResultRoute = { [Name in ResultRouteName]: [Name, StackParams[Name]] }[ResultRouteName];

export interface ReservedPayout {
  payoutId: string;
  origin?: PayoutOrigin;
}

/** Returns the arguments of `navigate` or `replace`. */
export function getPayoutResultRoute(kind: PayoutKind, { payoutId, origin }: ReservedPayout): ResultRoute {
  switch (kind) {
    case 'withdrawal':
      return ['WithdrawalDetail', { withdrawalId: payoutId, origin }];
    case 'bill':
      return ['BillPaymentDetail', { billPaymentId: payoutId, origin }];
    case 'refund':
      return ['SaleRefundDetail', { saleRefundId: payoutId, origin }];
  }
}
