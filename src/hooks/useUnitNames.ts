import { useTranslation } from 'react-i18next';

import { useCompany } from './useCompany';

/** Returns a function that lists the names of `unitIds`, oldest unit first. Null stands for every unit. */
export function useUnitNames(): (unitIds: string[] | null) => string {
  const { t } = useTranslation();
  const { units } = useCompany();

  return (unitIds) => {
    if (unitIds === null) return t('common.allUnits');
    return units
      .filter((unit) => unitIds.includes(unit.id))
      .map((unit) => unit.name)
      .join(', ');
  };
}
