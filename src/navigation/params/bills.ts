import type { PayoutOrigin } from './withdrawals';

export type BillsParams = {
  /** With `line`, the screen shows that bill. `amountCents` and `unitId` come from a saved bill. */
  PayBill: { line?: string; amountCents?: number | null; unitId?: string | null } | undefined;
  ScanBill: undefined;
  BillPaymentDetail: { billPaymentId: string; origin?: PayoutOrigin };
  Bills: { tab?: 'saved' | 'history' } | undefined;
};
