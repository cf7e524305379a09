import { isDeepStrictEqual } from 'node:util';
import { DomainError, getPixKeyDisplay, type OperationRequest } from '@vintem/domain';
import { consumeActionCode } from '../accounts/actionCodes';
import { writeAlerts } from '../alerts/writeAlerts';
import { writeAudit } from '../audit/writeAudit';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCompanies } from '../core/references';
import { getCompanySecrets, getSettlementPixKey, writeCompanySecrets } from './companySecrets';
import { runCompanyWrite } from './runCompanyWrite';

export async function changeSettlementPixKey(
  context: MemberContext,
  { pixKey, actionCode }: OperationRequest<'changeSettlementPixKey'>,
): Promise<void> {
  const companyId = context.company.id;
  assertCompanyWritable(context.company);
  if (isDeepStrictEqual(await getSettlementPixKey(context, companyId), pixKey)) return;
  if ((await context.provider.lookupPixKey(companyId, pixKey)) === null) {
    throw new DomainError('unknownPixKey', { message: 'pixKey is not registered with any bank', param: 'pixKey' });
  }
  await consumeActionCode(context, { kind: 'changePixKey', pixKey }, actionCode);

  const pixKeyDisplay = getPixKeyDisplay(pixKey);
  await runCompanyWrite(context, async (write, company) => {
    assertCompanyWritable(company);
    const { taxId } = await getCompanySecrets(context, companyId);
    writeCompanySecrets(write, context, companyId, { taxId, pixKey });
    write.updateUnchecked(getCompanies(context).doc(companyId), {
      settlementPixKeyType: pixKey.type,
      settlementPixKeyDisplay: pixKeyDisplay,
    });
    writeAudit(write, context, { action: 'company.pixKeyChanged', target: companyId, targetLabel: pixKeyDisplay });
    await writeAlerts(write, context, { companyId, unitId: null, content: { kind: 'pixKeyChanged', pixKeyDisplay } });
  });
}
