import type { OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import type { MemberContext } from '../core/context';
import { getCollection, requireData } from '../core/references';

/** Works in a suspended company too, since it only takes access away. */
export function revokeInvitation(
  context: MemberContext,
  { invitationId }: OperationRequest<'revokeInvitation'>,
): Promise<void> {
  return runCompanyWrite(context, async (write, company) => {
    const snapshot = await getCollection(context, company.id, 'invitations').doc(invitationId).get();
    const { email, role } = requireData(snapshot);
    write.delete(snapshot);
    writeAudit(write, context, { action: 'invitation.revoked', target: invitationId, targetLabel: email, role });
  });
}
