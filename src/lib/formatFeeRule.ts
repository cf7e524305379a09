import { formatCents, formatRateBp, type FeeRule } from '@vintem/domain';

/** "3,99%", "R$ 2,49" or "3,99% + R$ 0,30" */
export function formatFeeRule({ rateBp, fixedCents }: Pick<FeeRule, 'rateBp' | 'fixedCents'>): string {
  if (fixedCents === 0) return formatRateBp(rateBp);
  return rateBp === 0 ? formatCents(fixedCents) : `${formatRateBp(rateBp)} + ${formatCents(fixedCents)}`;
}
