import type { PayoutStatus } from './documents';

/** The provider has not given a final status. */
export const openPayoutStatuses = ['requested', 'processing'] as const satisfies PayoutStatus[];

/** The payout's amount is out of the available balance. */
export const debitedPayoutStatuses = [...openPayoutStatuses, 'paid'] as const satisfies PayoutStatus[];

const NEXT_STATUSES: Record<PayoutStatus, PayoutStatus[]> = {
  requested: ['processing', 'paid', 'failed'],
  processing: ['paid', 'failed'],
  // The recipient's bank can return a paid payout.
  paid: ['failed'],
  failed: [],
};

export function canChangePayoutStatus(from: PayoutStatus, to: PayoutStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}
