/** `sent`: the server has just accepted it. `recovered`: it comes from an attempt whose reply never arrived. */
export type PayoutOrigin = 'sent' | 'recovered';

export type WithdrawalsParams = {
  Withdraw: undefined;
  WithdrawalDetail: { withdrawalId: string; origin?: PayoutOrigin };
  WithdrawalHistory: undefined;
  SaleRefundDetail: { saleRefundId: string; origin?: PayoutOrigin };
};
