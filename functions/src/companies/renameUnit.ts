import type { OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCollection, requireData } from '../core/references';
import { runCompanyWrite } from './runCompanyWrite';
import { assertUnitNameAvailable, listUnits } from './units';

export function renameUnit(context: MemberContext, { unitId, name }: OperationRequest<'renameUnit'>): Promise<void> {
  return runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const snapshot = await getCollection(context, company.id, 'units').doc(unitId).get();
    if (requireData(snapshot).name === name) return;
    const otherUnits = (await listUnits(context)).filter((unit) => unit.id !== unitId);
    assertUnitNameAvailable(otherUnits, name);

    write.update(snapshot, { name });
    writeAudit(write, context, { action: 'unit.renamed', target: unitId, targetLabel: name });
  });
}
