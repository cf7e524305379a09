import { getSpendableCents, sumBy, type Balance } from '@vintem/domain';

export interface BalanceOverview {
  availableCents: number;
  /** Lower than a unit's balance while another unit is negative. */
  spendableCents: number;
}

/** `balances` covers all of the member's units, because a negative one limits payouts from the others. */
export function buildBalanceOverview(
  balances: Pick<Balance, 'unitId' | 'availableCents'>[],
  selectedUnitId: string | null,
): BalanceOverview {
  const selectedBalances = balances.filter(({ unitId }) => selectedUnitId === null || unitId === selectedUnitId);

  return {
    availableCents: sumBy(selectedBalances, ({ availableCents }) => availableCents),
    spendableCents: getSpendableCents(balances, selectedUnitId),
  };
}
