import {
  buildFeeQuote,
  DomainError,
  getFeeRuleId,
  getSaoPauloDate,
  type FeeQuote,
  type OperationRequest,
} from '@vintem/domain';
import type { ActorContext } from '../core/context';
import { getFeeRuleReference } from './feeRules';

/** Quotes a sale approved today, and writes nothing. */
export async function computeFees(context: ActorContext, request: OperationRequest<'computeFees'>): Promise<FeeQuote> {
  const { id: companyId, settlementPlan } = context.company;
  const feeRule = (await getFeeRuleReference(context, companyId, request).get()).data();
  if (!feeRule) {
    throw new DomainError('feeRuleMissing', { message: `The company has no fee rule ${getFeeRuleId(request)}` });
  }
  const approvalDate = getSaoPauloDate(context.getNow());
  return buildFeeQuote({ grossCents: request.grossCents, feeRule, settlementPlan, approvalDate });
}
