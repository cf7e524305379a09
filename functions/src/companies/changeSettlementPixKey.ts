import { isDeepStrictEqual } from 'node:util';
import { getPixKeyDisplay, type OperationRequest } from '@vintem/domain';
import { consumeActionCode } from '../accounts/actionCodes';
import { assertCompanyWritable } from '../core/access';
import type { MemberContext } from '../core/context';
import { getCompanies } from '../core/references';
import { requireHolderName } from '../payouts/withdrawals/checkWithdrawal';
import { announcePixKeyChange } from './announcePixKeyChange';
import { getCompanySecrets, getSettlementPixKey, writeCompanySecrets } from './companySecrets';
import { runCompanyWrite } from './runCompanyWrite';

export async function changeSettlementPixKey(
  context: MemberContext,
  { pixKey, actionCode }: OperationRequest<'changeSettlementPixKey'>,
): Promise<void> {
  const companyId = context.company.id;
  assertCompanyWritable(context.company);
  if (isDeepStrictEqual(await getSettlementPixKey(context, companyId), pixKey)) return;
  await requireHolderName(context, pixKey);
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
    await announcePixKeyChange(write, context, companyId, pixKeyDisplay);
  });
}
