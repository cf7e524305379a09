import type { Balance, Role, Unit } from '@vintem/domain';

/** Returns the IDs of the units that a member can draw on. Null, for all units, comes first for an owner with several. */
export function listPayoutSources(
  role: Role,
  units: Pick<Unit, 'id' | 'isArchived'>[],
  balances: Pick<Balance, 'unitId' | 'availableCents'>[],
): (string | null)[] {
  const fundedUnitIds = balances.filter((balance) => balance.availableCents > 0).map((balance) => balance.unitId);
  const usableUnits = units.filter((unit) => !unit.isArchived || fundedUnitIds.includes(unit.id));
  const unitIds = (usableUnits.length > 0 ? usableUnits : units).map((unit) => unit.id);
  return role === 'owner' && unitIds.length > 1 ? [null, ...unitIds] : unitIds;
}
