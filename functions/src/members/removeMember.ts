import type { OperationRequest } from '@vintem/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import type { MemberContext } from '../core/context';
import { getCollection, getUsers, requireData } from '../core/references';
import { assertOwnerRemains, deleteRevokedDocuments } from './membership';

/** Works in a suspended company too, since it only takes access away. */
export function removeMember(context: MemberContext, { userId }: OperationRequest<'removeMember'>): Promise<void> {
  return runCompanyWrite(context, async (write, company) => {
    const snapshot = await getCollection(context, company.id, 'members').doc(userId).get();
    const member = requireData(snapshot);
    await assertOwnerRemains(context, member, null);

    write.delete(snapshot);
    write.updateUnchecked(getUsers(context).doc(userId), { companyIds: FieldValue.arrayRemove(company.id) });
    await deleteRevokedDocuments(write, context, member, null);
    const action = userId === context.actor.id ? 'member.left' : 'member.removed';
    writeAudit(write, context, { action, target: userId, targetLabel: member.name, role: member.role });
  });
}
