import type { OperationRequest } from '@vintem/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteRevokedAlerts } from '../alerts/deleteRevokedAlerts';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import type { MemberContext } from '../core/context';
import { getCollection, getUsers, requireData } from '../core/references';
import { revokeOwnership } from './ownership';

/** Works in a suspended company too, since it only takes access away. */
export async function removeMember(
  context: MemberContext,
  { userId }: OperationRequest<'removeMember'>,
): Promise<void> {
  await runCompanyWrite(context, async (write, company) => {
    const snapshot = await getCollection(context, company.id, 'members').doc(userId).get();
    const member = requireData(snapshot);
    await revokeOwnership(write, context, member, 'lastOwner');

    write.delete(snapshot);
    write.updateUnchecked(getUsers(context).doc(userId), { companyIds: FieldValue.arrayRemove(company.id) });
    const action = userId === context.actor.id ? 'member.left' : 'member.removed';
    writeAudit(write, context, { action, target: userId, targetLabel: member.name, role: member.role });
  });
  await deleteRevokedAlerts(context, context.company.id, userId);
}
