import type { OperationRequest, OperationResponse } from '@vintem/domain';
import { assertCompanyWritable } from '../../core/access';
import type { MemberContext } from '../../core/context';
import { requireHolderName } from './checkWithdrawal';

export async function lookupPixKey(
  context: MemberContext,
  request: OperationRequest<'lookupPixKey'>,
): Promise<OperationResponse<'lookupPixKey'>> {
  assertCompanyWritable(context.company);
  return { holderName: await requireHolderName(context, request.pixKey) };
}
