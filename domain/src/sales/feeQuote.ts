import { buildReceivableSchedule, computeFeeCents, type ScheduledInstallment, type SettlementPlan } from '../money';
import type { FeeRule, SaleFee } from './documents';

export interface FeeQuote extends Omit<SaleFee, 'id' | 'unitId'> {
  receivables: ScheduledInstallment[];
}

/** What a sale approved on `approvalDate` costs and when it is paid. The fee is capped at `grossCents`. */
export function buildFeeQuote(sale: {
  grossCents: number;
  feeRule: Pick<FeeRule, 'installments' | 'rateBp' | 'fixedCents'>;
  settlementPlan: SettlementPlan;
  approvalDate: string;
}): FeeQuote {
  const { grossCents, feeRule, settlementPlan, approvalDate } = sale;
  const { installments, rateBp, fixedCents } = feeRule;
  const feeCents = Math.min(grossCents, computeFeeCents(grossCents, feeRule));
  return {
    feeRateBp: rateBp,
    fixedCents,
    feeCents,
    netCents: grossCents - feeCents,
    settlementPlan,
    receivables: buildReceivableSchedule({ grossCents, feeCents, installments, approvalDate, settlementPlan }),
  };
}
