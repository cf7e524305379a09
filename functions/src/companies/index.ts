import type { Handlers } from '../callables/handler';
import type { EventHandlers } from '../provider/events';
import { addUnit } from './addUnit';
import { applyMerchantApproved } from './applyMerchantApproved';
import { applyMerchantFeesChanged } from './applyMerchantFeesChanged';
import { applyMerchantRejected } from './applyMerchantRejected';
import { applyMerchantSuspended } from './applyMerchantSuspended';
import { changeSettlementPixKey } from './changeSettlementPixKey';
import { renameCompany } from './renameCompany';
import { renameUnit } from './renameUnit';
import { setUnitArchived } from './setUnitArchived';
import { submitCompany } from './submitCompany';

export const companyHandlers = {
  submitCompany,
  renameCompany,
  changeSettlementPixKey,
  addUnit,
  renameUnit,
  setUnitArchived,
} satisfies Partial<Handlers>;

export const companyEventHandlers = {
  'merchant.approved': applyMerchantApproved,
  'merchant.rejected': applyMerchantRejected,
  'merchant.suspended': applyMerchantSuspended,
  'merchant.feesChanged': applyMerchantFeesChanged,
} satisfies Partial<EventHandlers>;
