import { DomainError, type OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCollection, getCompanies, requireData } from '../core/references';
import { runCompanyWrite } from './runCompanyWrite';
import { listUnits } from './units';

export function setUnitArchived(
  context: MemberContext,
  { unitId, isArchived }: OperationRequest<'setUnitArchived'>,
): Promise<void> {
  return runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const snapshot = await getCollection(context, company.id, 'units').doc(unitId).get();
    const unit = requireData(snapshot);
    if (unit.isArchived === isArchived) return;

    if (isArchived) {
      const otherOpenUnit = (await listUnits(context)).find((other) => other.id !== unitId && !other.isArchived);
      if (!otherOpenUnit) throw new DomainError('lastUnit', { message: `Unit ${unitId} is the only open unit` });
      await assertNoDeviceInUse(context, unitId);
      // Money with no known unit must not go to an archived one.
      if (company.firstUnitId === unitId) {
        write.updateUnchecked(getCompanies(context).doc(company.id), { firstUnitId: otherOpenUnit.id });
      }
    }
    write.update(snapshot, { isArchived });
    const action = isArchived ? 'unit.archived' : 'unit.restored';
    writeAudit(write, context, { action, target: unitId, targetLabel: unit.name });
  });
}

/** Devices are never deleted, so a blocked one does not count. */
async function assertNoDeviceInUse(context: MemberContext, unitId: string): Promise<void> {
  const devices = await getCollection(context, context.company.id, 'devices').where('unitId', '==', unitId).get();
  if (devices.docs.every((snapshot) => snapshot.data().status === 'blocked')) return;
  throw new DomainError('unitHasDevices', { message: `Unit ${unitId} has devices that are not blocked` });
}
