import { DomainError, type OperationRequest, type OperationResponse } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import { assertUnitsOpen } from '../companies/units';
import { assertCompanyWritable, assertUnitAccess } from '../core/access';
import type { MemberContext } from '../core/context';
import { deriveDeviceId } from '../core/ids';
import { getCollection, getCompanies } from '../core/references';
import { pickIndexShard } from './indexShard';

export function addDevice(
  context: MemberContext,
  { serial, label, unitId }: OperationRequest<'addDevice'>,
): Promise<OperationResponse<'addDevice'>> {
  return runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    assertUnitAccess(context.actor, unitId);
    await assertUnitsOpen(context, [unitId], 'unitId');
    const deviceId = deriveDeviceId(company.id, serial);
    const reference = getCollection(context, company.id, 'devices').doc(deviceId);
    if ((await reference.get()).exists) {
      throw new DomainError('serialInUse', { message: `serial ${serial} is already registered`, param: 'serial' });
    }

    write.create(reference, {
      id: deviceId,
      companyId: company.id,
      unitId,
      serial,
      label,
      status: 'active',
      lastSeenAt: null,
      outage: null,
      indexShard: pickIndexShard(),
      createdAt: context.getNow().toISOString(),
    });
    write.updateUnchecked(getCompanies(context).doc(company.id), { 'firstSteps.deviceAdded': true });
    writeAudit(write, context, { action: 'device.added', target: deviceId, targetLabel: label });
    return { deviceId };
  });
}
