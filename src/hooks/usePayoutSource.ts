import { getSpendableCents } from '@vintem/domain';
import { useState } from 'react';

import { listPayoutSources } from '@/lib/payoutSources';
import { getBalancesQuery } from '@/services/balances';

import { useCompany } from './useCompany';
import { useLiveQuery } from './useLiveQuery';

interface PayoutSource {
  /** Null draws on all units. */
  unitId: string | null;
  /** Undefined until the balances are known. */
  spendableCents: number | undefined;
}

export interface PayoutSourceChoice extends PayoutSource {
  sources: PayoutSource[];
  selectSource(unitId: string | null): void;
  hasBalanceError: boolean;
  updatedAt: string | null;
}

/** Starts from `initialUnitId`, else the selected unit, else the member's first source. */
export function usePayoutSource(initialUnitId?: string | null): PayoutSourceChoice {
  const { member, units, selectedUnit, memberScope } = useCompany();
  const { data: balances, error, updatedAt } = useLiveQuery(getBalancesQuery(memberScope));
  const [chosenUnitId, selectSource] = useState(initialUnitId === undefined ? selectedUnit?.id : initialUnitId);

  const sources = listPayoutSources(member.role, units, balances ?? []).map((unitId) => ({
    unitId,
    spendableCents: balances && getSpendableCents(balances, unitId),
  }));
  const source = sources.find(({ unitId }) => unitId === chosenUnitId) ?? sources[0];

  return {
    unitId: source?.unitId ?? null,
    spendableCents: source?.spendableCents,
    sources,
    selectSource,
    hasBalanceError: error !== null,
    updatedAt,
  };
}
