import {
  buildFeeQuote,
  computeGrossForNetCents,
  MAX_AMOUNT_CENTS,
  parseAmountCents,
  type FeeQuote,
  type FeeRule,
  type ParseResult,
  type SettlementPlan,
} from '@vintem/domain';

export interface SimulationInput {
  amountText: string;
  /** Whether `amountText` is what the customer pays or what the seller receives. */
  amountKind: 'gross' | 'net';
  feeRule: Pick<FeeRule, 'installments' | 'rateBp' | 'fixedCents'>;
  settlementPlan: SettlementPlan;
  approvalDate: string;
}

export type Simulation = FeeQuote & { grossCents: number };

export function simulateSale({ amountText, amountKind, ...terms }: SimulationInput): ParseResult<Simulation> {
  const amount = parseAmountCents(amountText);
  if (!amount.success) return amount;
  if (amount.data === 0) return { success: false, error: 'invalidAmount' };

  const grossCents = amountKind === 'gross' ? amount.data : computeGrossForNetCents(amount.data, terms.feeRule);
  if (grossCents > MAX_AMOUNT_CENTS) return { success: false, error: 'amountAboveLimit' };
  return { success: true, data: { grossCents, ...buildFeeQuote({ grossCents, ...terms }) } };
}
