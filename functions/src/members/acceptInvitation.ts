import { DomainError, type OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { serializeOnCompany } from '../companies/runCompanyWrite';
import { assertCompanyWritable } from '../core/access';
import { runAtomically } from '../core/atomicWrite';
import type { UserContext } from '../core/context';
import { getCollection, requireData } from '../core/references';
import { isInvitationValid, readOwnInvitation } from './invitations';
import { writeNewMember } from './membership';

export function acceptInvitation(context: UserContext, request: OperationRequest<'acceptInvitation'>): Promise<void> {
  const { companyId, invitationId } = request;
  const { user } = context;
  return runAtomically(context, async (write) => {
    const company = await serializeOnCompany(write, context, companyId);
    const snapshot = await readOwnInvitation(context, request);
    // A retry finds the invitation deleted and the member created.
    if ((await getCollection(context, companyId, 'members').doc(user.id).get()).exists) return;

    const invitation = requireData(snapshot);
    assertCompanyWritable(company);
    if (!(await isInvitationValid(context, invitation))) {
      throw new DomainError('invitationExpired', { message: `Invitation ${invitationId} is no longer valid` });
    }

    write.delete(snapshot);
    writeNewMember(write, context, invitation);
    writeAudit(
      write,
      { ...context, company, actor: user },
      { action: 'member.joined', target: user.id, targetLabel: user.name, role: invitation.role },
    );
  });
}
