export type AlertsParams = {
  Alerts: undefined;
  FeeChange: { alertId: string };
};
