export type FeesParams = {
  Fees: { tab: 'simulator' | 'table' } | undefined;
};
