import { useCompany } from '@/hooks/useCompany';

/** Returns a function that clears the unit selection if it would hide the data of `unitId`. */
export function useRevealUnit(): (unitId: string) => void {
  const { selectedUnit, selectUnit } = useCompany();

  return (unitId) => {
    if (selectedUnit !== null && selectedUnit.id !== unitId) selectUnit(null);
  };
}
