export type WithdrawalsParams = {
  Withdraw: undefined;
  WithdrawalDetail: { withdrawalId: string; isRecovered?: boolean };
  WithdrawalHistory: undefined;
  SaleRefundDetail: { saleRefundId: string; isRecovered?: boolean };
};
