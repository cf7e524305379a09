import { isDeepStrictEqual } from 'node:util';
import { DomainError, type Member, type OperationRequest } from '@vintem/domain';
import { consumeActionCode } from '../accounts/actionCodes';
import { deleteRevokedAlerts } from '../alerts/deleteRevokedAlerts';
import { writeAlerts } from '../alerts/writeAlerts';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { assertUnitsOpen } from '../companies/units';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCollection, requireData } from '../core/references';
import { normalizeAccess, type MemberAccess } from './membership';
import { revokeOwnership } from './ownership';

export async function updateMember(context: MemberContext, request: OperationRequest<'updateMember'>): Promise<void> {
  assertCompanyWritable(context.company);
  const access = normalizeAccess(request);
  const reference = getCollection(context, context.company.id, 'members').doc(request.userId);
  const { email, role: initialRole } = requireData(await reference.get());
  const grantsOwnership = access.role === 'owner' && initialRole !== 'owner';
  if (grantsOwnership) await consumeActionCode(context, { kind: 'grantOwner', email }, request.actionCode);

  await runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const snapshot = await reference.get();
    const member = requireData(snapshot);
    if (hasSameAccess(member, access)) return;
    if (access.role === 'owner' && !grantsOwnership) {
      throw new DomainError('actionCodeRequired', { message: `Member ${member.id} lost the owner role meanwhile` });
    }
    const addedUnitIds = access.unitIds.filter((unitId) => !member.unitIds.includes(unitId));
    await assertUnitsOpen(context, addedUnitIds, 'unitIds');
    await revokeOwnership(write, context, member, 'lastOwner');

    write.update(snapshot, access);
    writeAudit(write, context, {
      action: 'member.updated',
      target: member.id,
      targetLabel: member.name,
      role: access.role,
    });
    if (grantsOwnership) {
      const content = { kind: 'ownerGranted', email } as const;
      await writeAlerts(write, context, { companyId: company.id, unitId: null, content });
    }
  });
  // Also when the access is unchanged, so that a retry completes an interrupted deletion.
  await deleteRevokedAlerts(context, context.company.id, request.userId);
}

function hasSameAccess(member: Member, access: MemberAccess): boolean {
  return member.role === access.role && isDeepStrictEqual(new Set(member.unitIds), new Set(access.unitIds));
}
