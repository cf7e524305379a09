import { DomainError, type Invitation, type OperationRequest, type OperationResponse } from '@vintem/domain';
import { consumeActionCode } from '../accounts/actionCodes';
import { writeAlerts } from '../alerts/writeAlerts';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { assertUnitsOpen } from '../companies/units';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { deriveId } from '../core/ids';
import { getCollection, getCompanies } from '../core/references';
import { withRetention } from '../core/retention';
import { checkInvitationQuota } from './invitationQuota';
import { computeInvitationExpiry } from './invitations';
import { normalizeAccess } from './membership';
import { sendInvitationEmail } from './sendInvitationEmail';

/** An address has one invitation per company: inviting it again replaces the earlier one. */
export async function inviteMember(
  context: MemberContext,
  request: OperationRequest<'inviteMember'>,
): Promise<OperationResponse<'inviteMember'>> {
  const { email, role } = request;
  const companyId = context.company.id;
  const invitation: Invitation = {
    id: deriveId('invitation', companyId, email),
    companyId,
    email,
    ...normalizeAccess(request),
    senderId: context.actor.id,
    createdAt: context.getNow().toISOString(),
    expiresAt: computeInvitationExpiry(context),
  };

  if (role === 'owner') {
    // Checked here too, so that a refusal does not use up the code.
    await assertInvitable(context, invitation);
    await checkInvitationQuota(context, email);
    await consumeActionCode(context, { kind: 'grantOwner', email }, request.actionCode);
  }

  await runCompanyWrite(context, async (write, company) => {
    await assertInvitable({ ...context, company }, invitation);
    const countEmail = await checkInvitationQuota(context, email);
    countEmail(write);
    const reference = getCollection(context, companyId, 'invitations').doc(invitation.id);
    write.set(reference, withRetention(context, 'invitations', invitation));
    write.updateUnchecked(getCompanies(context).doc(companyId), { 'firstSteps.memberInvited': true });
    writeAudit(write, context, { action: 'invitation.sent', target: invitation.id, targetLabel: email, role });
    if (role === 'owner') {
      await writeAlerts(write, context, { companyId, unitId: null, content: { kind: 'ownerGranted', email } });
    }
  });
  await sendInvitationEmail(context, invitation);
  return { invitationId: invitation.id };
}

async function assertInvitable(context: MemberContext, { companyId, email, unitIds }: Invitation): Promise<void> {
  assertCompanyWritable(context.company);
  await assertUnitsOpen(context, unitIds, 'unitIds');
  const members = await getCollection(context, companyId, 'members').where('email', '==', email).limit(1).get();
  if (members.empty) return;
  throw new DomainError('alreadyMember', { message: 'email belongs to a member of the company', param: 'email' });
}
