import { getPixKeyDisplay, type OperationRequest, type OperationResponse } from '@vintem/domain';
import { consumeActionCode } from '../../accounts/actionCodes';
import { writeAudit } from '../../audit/writeAudit';
import type { MemberContext } from '../../core/context';
import { getKnownPixKeyReference, recordRecipient } from '../knownRecipients';
import { debitBalances } from '../payoutBalances';
import { submitPayout, type PayoutPlan } from '../submitPayout';
import { checkDailyLimit, checkWithdrawal } from './checkWithdrawal';

export async function requestWithdrawal(
  context: MemberContext,
  request: OperationRequest<'requestWithdrawal'>,
): Promise<OperationResponse<'requestWithdrawal'>> {
  const { idempotencyKey, unitId, amountCents, pixKey } = request;
  await submitPayout(context, {
    kind: 'withdrawal',
    idempotencyKey,
    parameters: [unitId, amountCents, pixKey?.value ?? null],
    preparePlan: () => prepareWithdrawal(context, request),
  });
  return { withdrawalId: idempotencyKey };
}

async function prepareWithdrawal(
  context: MemberContext,
  request: OperationRequest<'requestWithdrawal'>,
): Promise<PayoutPlan> {
  const { idempotencyKey, unitId, amountCents, actionCode } = request;
  const { pixKey, holderName, isNewPixKey } = await checkWithdrawal(context, request);
  if (isNewPixKey) {
    await consumeActionCode(context, { kind: 'withdrawToNewKey', pixKey, amountCents }, actionCode, idempotencyKey);
  }
  const pixKeyDisplay = getPixKeyDisplay(pixKey);

  return {
    unitId,
    order: { kind: 'withdrawal', amountCents, pixKey },
    async reserve(write, payout) {
      await checkDailyLimit(context, payout.saoPauloDate);
      const allocations = await debitBalances(write, context, {
        kind: 'withdrawal',
        payout,
        counterparty: pixKeyDisplay,
      });
      if (isNewPixKey) {
        await recordRecipient(write, context, getKnownPixKeyReference(context, pixKey), {
          unitId,
          content: { kind: 'newPixKeyUsed', withdrawalId: payout.id, amountCents, pixKeyDisplay },
        });
      }
      writeAudit(write, context, {
        action: 'withdrawal.requested',
        target: payout.id,
        targetLabel: pixKeyDisplay,
        amountCents,
      });
      return { ...payout, allocations, pixKeyType: pixKey.type, pixKeyDisplay, holderName };
    },
  };
}
