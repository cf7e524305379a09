import type { Handlers } from '../callables/handler';
import { cancelCharge } from '../charges/cancelCharge';
import { createCharge } from '../charges/createCharge';
import { expireCharges } from '../charges/expireCharges';
import { issueChargeCode } from '../charges/issueChargeCode';
import { recordChargePayment } from '../charges/recordChargePayment';
import type { Job } from '../core/job';
import { reconcileEntries } from '../ledger/reconcileEntries';
import { settleReceivables } from '../ledger/settlement';
import type { EventHandlers } from '../provider/events';
import { computeFees } from './computeFees';
import { recordReversal } from './recordReversal';
import { recordSale } from './recordSale';

export const saleHandlers = {
  createCharge,
  issueChargeCode,
  cancelCharge,
  computeFees,
  reconcileEntries,
} satisfies Partial<Handlers>;

export const saleEventHandlers = {
  'sale.approved': recordSale,
  'sale.refused': recordSale,
  'charge.paid': recordChargePayment,
  'sale.refunded': recordReversal,
  'sale.chargeback': recordReversal,
  'sale.disputeWon': recordReversal,
} satisfies Partial<EventHandlers>;

export const saleJobs = {
  settleReceivables: { schedule: '*/10 * * * *', run: settleReceivables },
  expireCharges: { schedule: '* * * * *', run: expireCharges },
} satisfies Record<string, Job>;
