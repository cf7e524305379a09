import type { OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { assertUnitsOpen } from '../companies/units';
import { assertCompanyWritable, assertUnitAccess } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCollection, requireData } from '../core/references';

export function updateDevice(
  context: MemberContext,
  { deviceId, label, unitId }: OperationRequest<'updateDevice'>,
): Promise<void> {
  return runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const snapshot = await getCollection(context, company.id, 'devices').doc(deviceId).get();
    const device = requireData(snapshot);
    assertUnitAccess(context.actor, device.unitId);
    assertUnitAccess(context.actor, unitId);
    if (device.label === label && device.unitId === unitId) return;
    if (device.unitId !== unitId) await assertUnitsOpen(context, [unitId], 'unitId');

    write.update(snapshot, { label, unitId });
    writeAudit(write, context, { action: 'device.updated', target: deviceId, targetLabel: label });
  });
}
