import type { PayoutKind } from '@vintem/domain';

import type { StackParams } from '@/navigation/types';

type ResultRouteName = 'WithdrawalDetail' | 'BillPaymentDetail' | 'SaleRefundDetail';
type ResultRoute = { [Name in ResultRouteName]: [Name, StackParams[Name]] }[ResultRouteName];

export interface ReservedPayout {
  payoutId: string;
  /** The payout comes from an attempt whose reply never arrived. */
  isRecovered: boolean;
}

/** Returns the arguments of `navigate` or `replace`. */
export function getPayoutResultRoute(kind: PayoutKind, { payoutId, isRecovered }: ReservedPayout): ResultRoute {
  switch (kind) {
    case 'withdrawal':
      return ['WithdrawalDetail', { withdrawalId: payoutId, isRecovered }];
    case 'bill':
      return ['BillPaymentDetail', { billPaymentId: payoutId, isRecovered }];
    case 'refund':
      return ['SaleRefundDetail', { saleRefundId: payoutId, isRecovered }];
  }
}
