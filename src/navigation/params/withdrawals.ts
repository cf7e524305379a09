export type WithdrawalsParams = {
  Withdraw: undefined;
  WithdrawalDetail: { withdrawalId: string };
  WithdrawalHistory: undefined;
};
