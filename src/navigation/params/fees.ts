export type FeesParams = {
  Fees: undefined;
};
