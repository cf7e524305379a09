import { randomUUID } from 'node:crypto';
import { DomainError, MAX_UNITS_PER_COMPANY, type OperationRequest, type OperationResponse } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCollection } from '../core/references';
import { runCompanyWrite } from './runCompanyWrite';
import { assertUnitNameAvailable, listUnits } from './units';

export function addUnit(
  context: MemberContext,
  { name }: OperationRequest<'addUnit'>,
): Promise<OperationResponse<'addUnit'>> {
  return runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const units = await listUnits(context);
    assertUnitNameAvailable(units, name);
    if (units.length >= MAX_UNITS_PER_COMPANY) {
      throw new DomainError('unitLimitReached', { message: `A company has at most ${MAX_UNITS_PER_COMPANY} units` });
    }

    const unitId = randomUUID();
    write.create(getCollection(context, company.id, 'units').doc(unitId), {
      id: unitId,
      companyId: company.id,
      name,
      isArchived: false,
      createdAt: context.getNow().toISOString(),
    });
    writeAudit(write, context, { action: 'unit.added', target: unitId, targetLabel: name });
    return { unitId };
  });
}
