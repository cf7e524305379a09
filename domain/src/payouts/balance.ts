import type { Balance } from '../ledger/documents';
import { sumBy } from '../money';
import type { PayoutAllocation } from './documents';

type UnitBalance = Pick<Balance, 'unitId' | 'availableCents'>;

/** What a payout can draw: the lower of the unit's balance and the company's total, or that total for `unitId` null. */
export function getSpendableCents(balances: UnitBalance[], unitId: string | null): number {
  const totalCents = sumBy(balances, (balance) => balance.availableCents);
  const unitCents = balances.find((balance) => balance.unitId === unitId)?.availableCents ?? 0;
  return Math.max(0, unitId === null ? totalCents : Math.min(unitCents, totalCents));
}

/** Splits a payout among units. With `unitId` null it draws on all of them, largest balance first. */
export function allocatePayout(
  balances: UnitBalance[],
  { unitId, amountCents }: { unitId: string | null; amountCents: number },
): PayoutAllocation[] {
  const spendableCents = getSpendableCents(balances, unitId);
  if (amountCents > spendableCents) {
    throw new RangeError(`amountCents must be at most ${spendableCents}, received ${amountCents}`);
  }
  if (unitId !== null) return [{ unitId, amountCents }];

  const allocations: PayoutAllocation[] = [];
  let remainingCents = amountCents;
  for (const balance of [...balances].sort((left, right) => right.availableCents - left.availableCents)) {
    if (remainingCents === 0) break;
    const allocatedCents = Math.min(remainingCents, balance.availableCents);
    allocations.push({ unitId: balance.unitId, amountCents: allocatedCents });
    remainingCents -= allocatedCents;
  }
  return allocations;
}
