import type { OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCollection, requireData } from '../core/references';
import { withRetention } from '../core/retention';
import { checkInvitationQuota } from './invitationQuota';
import { computeInvitationExpiry } from './invitations';
import { sendInvitationEmail } from './sendInvitationEmail';

/** Restarts the invitation's lifetime, also after it has expired. */
export async function resendInvitation(
  context: MemberContext,
  { invitationId }: OperationRequest<'resendInvitation'>,
): Promise<void> {
  const renewedInvitation = await runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const snapshot = await getCollection(context, company.id, 'invitations').doc(invitationId).get();
    const invitation = requireData(snapshot);
    const { email, role } = invitation;
    const countEmail = await checkInvitationQuota(context, email);

    countEmail(write);
    write.update(snapshot, withRetention(context, 'invitations', { expiresAt: computeInvitationExpiry(context) }));
    writeAudit(write, context, { action: 'invitation.resent', target: invitationId, targetLabel: email, role });
    return invitation;
  });
  await sendInvitationEmail(context, renewedInvitation);
}
