import type { Handlers } from '../callables/handler';
import { acceptInvitation } from './acceptInvitation';
import { declineInvitation } from './declineInvitation';
import { inviteMember } from './inviteMember';
import { listInvitations } from './listInvitations';
import { removeMember } from './removeMember';
import { resendInvitation } from './resendInvitation';
import { revokeInvitation } from './revokeInvitation';
import { updateMember } from './updateMember';

export const memberHandlers = {
  inviteMember,
  resendInvitation,
  revokeInvitation,
  listInvitations,
  acceptInvitation,
  declineInvitation,
  updateMember,
  removeMember,
} satisfies Partial<Handlers>;
