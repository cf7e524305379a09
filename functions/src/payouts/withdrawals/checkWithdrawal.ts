import {
  debitedPayoutStatuses,
  DomainError,
  getSaoPauloDate,
  MAX_DAILY_WITHDRAWALS,
  type OperationRequest,
  type PixKey,
} from '@vintem/domain';
import { getSettlementPixKey } from '../../companies/companySecrets';
import { assertUnitAccess } from '../../core/access';
import type { MemberContext } from '../../core/context';
import { getCollection } from '../../core/references';
import { getKnownPixKeyReference } from '../knownRecipients';
import { requireBalances } from '../payoutBalances';

interface CheckedWithdrawal {
  pixKey: PixKey;
  holderName: string;
  /** The key is not the company's, and the company has never withdrawn to it. */
  isNewPixKey: boolean;
  todayCount: number;
}

/** Makes the checks that can refuse a withdrawal of an active company. The reservation repeats those that can race. */
export async function checkWithdrawal(
  context: MemberContext,
  { unitId, amountCents, pixKey: requestedPixKey }: OperationRequest<'previewWithdrawal'>,
): Promise<CheckedWithdrawal> {
  const companyId = context.company.id;
  assertUnitAccess(context.actor, unitId);
  const todayCount = await checkDailyLimit(context, getSaoPauloDate(context.getNow()));
  await requireBalances(context, { companyId, unitId, amountCents });

  const companyPixKey = await getSettlementPixKey(context, companyId);
  const pixKey = requestedPixKey ?? companyPixKey;
  const isNewPixKey =
    pixKey.value !== companyPixKey.value && !(await getKnownPixKeyReference(context, pixKey).get()).exists;
  return { pixKey, holderName: await requireHolderName(context, pixKey), isNewPixKey, todayCount };
}

/** Returns the day's count of withdrawals that have not failed, or throws `dailyWithdrawalLimit`. */
export async function checkDailyLimit(context: MemberContext, saoPauloDate: string): Promise<number> {
  const { size } = await getCollection(context, context.company.id, 'withdrawals')
    .where('saoPauloDate', '==', saoPauloDate)
    .where('status', 'in', debitedPayoutStatuses)
    .get();
  if (size < MAX_DAILY_WITHDRAWALS) return size;
  throw new DomainError('dailyWithdrawalLimit', {
    message: `The company has ${size} withdrawals on ${saoPauloDate}; the limit is ${MAX_DAILY_WITHDRAWALS}`,
  });
}

export async function requireHolderName(context: MemberContext, pixKey: PixKey): Promise<string> {
  const holderName = await context.provider.lookupPixKey(context.company.id, pixKey);
  if (holderName !== null) return holderName;
  throw new DomainError('unknownPixKey', {
    message: `pixKey of type ${pixKey.type} is not registered`,
    param: 'pixKey',
  });
}
