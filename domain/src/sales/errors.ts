export const saleErrorCodes = [
  'feeRuleMissing',
  'amountBelowFee',
  'dueDateInPast',
  'dueDateTooFar',
  'invalidPostalCode',
  'invalidState',
  'chargeNotPending',
] as const;
