import { getPixKeyDisplay, type OperationRequest, type OperationResponse } from '@vintem/domain';
import { assertCompanyActive } from '../../core/access';
import type { MemberContext } from '../../core/context';
import { checkWithdrawal } from './checkWithdrawal';

export async function previewWithdrawal(
  context: MemberContext,
  request: OperationRequest<'previewWithdrawal'>,
): Promise<OperationResponse<'previewWithdrawal'>> {
  assertCompanyActive(context.company);
  const { pixKey, holderName, isNewPixKey, todayCount } = await checkWithdrawal(context, request);
  return { holderName, pixKeyDisplay: getPixKeyDisplay(pixKey), todayCount, requiresActionCode: isNewPixKey };
}
