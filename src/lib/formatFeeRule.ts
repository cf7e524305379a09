import { formatCents, formatRateBp, type FeeRule } from '@vintem/domain';

/** "3,99%", "R$ 2,49" or "3,99% + R$ 0,30" */
export function formatFeeRule({ rateBp, fixedCents }: Pick<FeeRule, 'rateBp' | 'fixedCents'>): string {
  if (fixedCents === 0) return formatRateBp(rateBp);
  // A no-break space keeps the currency symbol on the line of its digits.
  const fixedAmount = formatCents(fixedCents).replace(' ', '\u00a0');
  return rateBp === 0 ? fixedAmount : `${formatRateBp(rateBp)} + ${fixedAmount}`;
}
