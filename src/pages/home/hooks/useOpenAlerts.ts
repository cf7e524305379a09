import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

/** Operators have the alerts as a tab. */
export function useOpenAlerts(): () => void {
  const navigation = useAppNavigation();
  const { can } = useCompany();

  return () =>
    can('viewFinances') ? navigation.navigate('Alerts') : navigation.popTo('Tabs', { screen: 'AlertsTab' });
}
