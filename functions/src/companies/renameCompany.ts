import type { OperationRequest } from '@vintem/domain';
import { writeAudit } from '../audit/writeAudit';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCompanies } from '../core/references';
import { runCompanyWrite } from './runCompanyWrite';

export function renameCompany(context: MemberContext, { tradeName }: OperationRequest<'renameCompany'>): Promise<void> {
  return runCompanyWrite(context, (write, company) => {
    assertCompanyWritable(company);
    if (company.tradeName === tradeName) return;
    write.updateUnchecked(getCompanies(context).doc(company.id), { tradeName });
    writeAudit(write, context, { action: 'company.renamed', target: company.id, targetLabel: tradeName });
  });
}
