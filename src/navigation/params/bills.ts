export type BillsParams = {
  PayBill: { line?: string } | undefined;
  ScanBill: undefined;
  BillPaymentDetail: { billPaymentId: string };
  Bills: { tab?: 'saved' | 'history' } | undefined;
};
