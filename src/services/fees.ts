import type { FeeRule } from '@vintem/domain';
import { buildQuery, type QuerySource } from './live/sources';

/** A company has one rule for each method and installment count. */
export function getFeeRulesQuery(companyId: string): QuerySource<FeeRule> {
  return buildQuery(companyId, 'feeRules', { orderBy: [['installments', 'asc']] });
}
