import { recordClientAction } from '../audit/recordClientAction';
import type { Handlers } from '../callables/handler';
import type { Job } from '../core/job';
import { addDevice } from '../devices/addDevice';
import { applyDeviceHeartbeat } from '../devices/applyDeviceHeartbeat';
import { detectOfflineDevices } from '../devices/detectOfflineDevices';
import { setDeviceBlocked } from '../devices/setDeviceBlocked';
import { updateDevice } from '../devices/updateDevice';
import { acceptInvitation } from '../members/acceptInvitation';
import { declineInvitation } from '../members/declineInvitation';
import { inviteMember } from '../members/inviteMember';
import { listInvitations } from '../members/listInvitations';
import { removeMember } from '../members/removeMember';
import { resendInvitation } from '../members/resendInvitation';
import { revokeInvitation } from '../members/revokeInvitation';
import { updateMember } from '../members/updateMember';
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
  inviteMember,
  resendInvitation,
  revokeInvitation,
  listInvitations,
  acceptInvitation,
  declineInvitation,
  updateMember,
  removeMember,
  addDevice,
  updateDevice,
  setDeviceBlocked,
  writeAudit: recordClientAction,
} satisfies Partial<Handlers>;

export const companyEventHandlers = {
  'merchant.approved': applyMerchantApproved,
  'merchant.rejected': applyMerchantRejected,
  'merchant.suspended': applyMerchantSuspended,
  'merchant.feesChanged': applyMerchantFeesChanged,
  'device.heartbeat': applyDeviceHeartbeat,
} satisfies Partial<EventHandlers>;

export const companyJobs = {
  detectOfflineDevices: { schedule: '*/5 * * * *', run: detectOfflineDevices },
} satisfies Record<string, Job>;
