export const payoutErrorCodes = [
  'withdrawalBelowMinimum',
  'insufficientBalance',
  'dailyWithdrawalLimit',
  'unknownPixKey',
  'billNotFound',
  'billExpired',
  'billAlreadyPaid',
  'billAmountChanged',
  'billAmountRequired',
  'saleNotRefundable',
  'refundWindowClosed',
] as const;
