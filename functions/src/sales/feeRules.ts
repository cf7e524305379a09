import { getFeeRuleId, type FeeRule } from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/references';

export function getFeeRuleReference(
  context: ServerContext,
  companyId: string,
  terms: Pick<FeeRule, 'method' | 'installments'>,
): DocumentReference<FeeRule> {
  return getCollection(context, companyId, 'feeRules').doc(getFeeRuleId(terms));
}
