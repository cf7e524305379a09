import { useCompany } from '@/hooks/useCompany';

/** The only active unit. With several, the owner must choose, so that no access is granted by default. */
export function useDefaultUnitIds(): string[] {
  const { activeUnits } = useCompany();
  return activeUnits.length === 1 ? activeUnits.map((unit) => unit.id) : [];
}
