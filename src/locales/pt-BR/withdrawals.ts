export const withdrawals = {};
