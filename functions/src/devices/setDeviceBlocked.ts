import type { OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { assertUnitsOpen } from '../companies/units';
import { assertCompanyWritable, assertUnitAccess } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCollection, requireData } from '../core/references';

/** Blocking works in a suspended company too: a stolen device must always be stoppable. */
export function setDeviceBlocked(
  context: MemberContext,
  { deviceId, isBlocked }: OperationRequest<'setDeviceBlocked'>,
): Promise<void> {
  return runCompanyWrite(context, async (write, company) => {
    const snapshot = await getCollection(context, company.id, 'devices').doc(deviceId).get();
    const device = requireData(snapshot);
    assertUnitAccess(context.actor, device.unitId);
    if ((device.status === 'blocked') === isBlocked) return;

    if (isBlocked) {
      write.update(snapshot, { status: 'blocked' });
    } else {
      assertCompanyWritable(company);
      await assertUnitsOpen(context, [device.unitId], 'deviceId');
      write.update(snapshot, { status: device.outage ? 'offline' : 'active' });
    }
    const action = isBlocked ? 'device.blocked' : 'device.unblocked';
    writeAudit(write, context, { action, target: deviceId, targetLabel: device.label });
  });
}
