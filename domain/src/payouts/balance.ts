import type { Balance } from '../ledger/documents';
import { sumBy } from '../money';

/** What a payout can draw: the lower of the unit's balance and the company's total, or that total for `unitId` null. */
export function getSpendableCents(
  balances: Pick<Balance, 'unitId' | 'availableCents'>[],
  unitId: string | null,
): number {
  const totalCents = sumBy(balances, (balance) => balance.availableCents);
  const unitCents = balances.find((balance) => balance.unitId === unitId)?.availableCents ?? 0;
  return Math.max(0, unitId === null ? totalCents : Math.min(unitCents, totalCents));
}
