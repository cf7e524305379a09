import { useTranslation } from 'react-i18next';

import { useAppNavigation } from './useAppNavigation';
import { useCompany } from './useCompany';

/** The action of an empty state that a sale would fill. Undefined unless the company can charge. */
export function useNewChargeAction(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();

  if (company.status !== 'active') return undefined;
  return { label: t('charges.new.title'), onPress: () => navigation.navigate('NewCharge') };
}
