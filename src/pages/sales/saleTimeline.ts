import { isSaleReversed, sumBy, type Receivable, type Sale, type SaleStatus, type StatusChange } from '@vintem/domain';

export type SaleEventName =
  | Exclude<SaleStatus, 'pending'>
  | 'created'
  | 'awaitingPayment'
  | 'canceled'
  | 'refundInProgress'
  | 'disputeWon'
  | 'refundFailed';

type Installment = Pick<Receivable, 'installmentNo' | 'installments' | 'netCents' | 'dueDate' | 'settledAt'>;

export interface SaleEvent {
  kind: 'event';
  name: SaleEventName;
  at: string | null;
  /** For a reversal: the net that had been settled by then, and the net that had not. Otherwise 0. */
  debitedCents: number;
  withheldCents: number;
}

export interface InstallmentEvent {
  kind: 'installment';
  installment: Installment;
  at: string | null;
}

interface TimelineInput {
  sale: Pick<Sale, 'status' | 'history' | 'charge' | 'isRefundInProgress'>;
  /** From `getSaleStatusAt`. */
  status: SaleStatus;
  /** In installment order. Empty for a role that may not see them. */
  installments: Installment[];
}

function getEventName({ status, reason }: StatusChange, isUnconfirmed: boolean): SaleEventName {
  if (reason === 'canceled' || reason === 'disputeWon' || reason === 'refundFailed') return reason;
  if (status === 'refunded' && isUnconfirmed) return 'refundInProgress';
  return status === 'pending' ? 'created' : status;
}

function buildEvent(name: SaleEventName, at: string | null): SaleEvent {
  return { kind: 'event', name, at, debitedCents: 0, withheldCents: 0 };
}

function listStatusEvents({ sale, installments }: TimelineInput): SaleEvent[] {
  return sale.history.map((change, index) => {
    const nextChange = sale.history[index + 1];
    const isUnconfirmed = nextChange ? nextChange.reason === 'refundFailed' : sale.isRefundInProgress;
    const event = buildEvent(getEventName(change, isUnconfirmed), change.at);
    // A change from one reversed status to the other moves no money.
    if (!isSaleReversed(change.status) || sale.history[index - 1]?.status !== 'approved') return event;

    const settledInstallments = installments.filter(({ settledAt }) => settledAt !== null && settledAt <= change.at);
    const debitedCents = sumBy(settledInstallments, ({ netCents }) => netCents);
    return { ...event, debitedCents, withheldCents: sumBy(installments, ({ netCents }) => netCents) - debitedCents };
  });
}

/** What has happened, oldest first, and then what has not: the payment, or the unsettled installments. */
export function buildSaleTimeline(input: TimelineInput): (SaleEvent | InstallmentEvent)[] {
  const { sale, status, installments } = input;
  const events: (SaleEvent | InstallmentEvent)[] = listStatusEvents(input);

  if (status === 'pending') events.push(buildEvent('awaitingPayment', null));
  else if (sale.status === 'pending') events.push(buildEvent('expired', sale.charge?.expiresAt ?? null));

  for (const installment of installments) {
    const { settledAt } = installment;
    const laterIndex = events.findIndex(({ at }) => settledAt !== null && (at === null || at > settledAt));
    events.splice(laterIndex === -1 ? events.length : laterIndex, 0, {
      kind: 'installment',
      installment,
      at: settledAt,
    });
  }
  return events;
}
