export type ReportsParams = {
  Reports: undefined;
  DailyClosing: undefined;
  BalanceExplanation: undefined;
  CashForecast: undefined;
};
