import { useTranslation } from 'react-i18next';

import { useCompany } from './useCompany';

/** Returns a function that names the unit that a payout draws on. A `unitId` of null is all units. */
export function usePayoutSourceName(): (unitId: string | null) => string {
  const { t } = useTranslation();
  const { units } = useCompany();
  return (unitId) => units.find((unit) => unit.id === unitId)?.name ?? t('common.allUnits');
}
