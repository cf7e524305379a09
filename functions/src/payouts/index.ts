import type { Handlers } from '../callables/handler';
import type { Job } from '../core/job';
import type { EventHandlers } from '../provider/events';
import { applyPayoutUpdated } from './applyPayoutUpdated';
import { alertDueBills } from './bills/alertDueBills';
import { deleteSavedBill } from './bills/deleteSavedBill';
import { lookupBill } from './bills/lookupBill';
import { payBill } from './bills/payBill';
import { saveBill } from './bills/saveBill';
import { refundSale } from './refunds/refundSale';
import { resendPayouts } from './resendPayouts';
import { lookupPixKey } from './withdrawals/lookupPixKey';
import { previewWithdrawal } from './withdrawals/previewWithdrawal';
import { requestWithdrawal } from './withdrawals/requestWithdrawal';

export const payoutHandlers = {
  previewWithdrawal,
  requestWithdrawal,
  lookupPixKey,
  lookupBill,
  payBill,
  saveBill,
  deleteSavedBill,
  refundSale,
} satisfies Partial<Handlers>;

export const payoutEventHandlers = { 'payout.updated': applyPayoutUpdated } satisfies Partial<EventHandlers>;

export const payoutJobs = {
  resendPayouts: { schedule: '* * * * *', run: resendPayouts },
  alertDueBills: { schedule: '0 7-21 * * *', run: alertDueBills },
} satisfies Record<string, Job>;
