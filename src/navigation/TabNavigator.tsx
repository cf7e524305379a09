import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { PayoutRecovery } from '@/components/payouts/PayoutRecovery';
import { TabBar, type TabIconName } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { IsListeningContext } from '@/hooks/useLiveTarget';
import { useUnreadAlerts } from '@/hooks/useUnreadAlerts';

import type { AvailableRoutes } from './routes';
import type { TabName } from './types';

const Tab = createBottomTabNavigator();

const CHARGE_TAB_INDEX = 2;
const TAB_ICONS: Record<TabName | 'ChargeTab', TabIconName> = {
  Home: 'home',
  Sales: 'receipt',
  ChargeTab: 'pix',
  Statement: 'wallet',
  AlertsTab: 'notifications',
  More: 'grid',
};

export function TabNavigator({ routes }: { routes: AvailableRoutes['tabRoutes'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { badge } = useUnreadAlerts();

  const screens = routes.map(({ name, component }) => (
    <Tab.Screen
      key={name}
      name={name}
      component={component}
      options={{
        title: t(`shell.tabs.${name}`),
        ...(name === 'AlertsTab' &&
          badge !== undefined && { tabBarBadge: badge, tabBarAccessibilityLabel: t('shell.unreadAlerts', { badge }) }),
      }}
    />
  ));

  return (
    <>
      <PayoutRecovery />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
        screenLayout={({ route, children }) => <TabLayout name={route.name}>{children}</TabLayout>}
      >
        {screens.slice(0, CHARGE_TAB_INDEX)}
        <Tab.Screen
          name="ChargeTab"
          options={{ title: t('shell.tabs.ChargeTab') }}
          listeners={{
            tabPress(event) {
              event.preventDefault();
              navigation.navigate('NewCharge');
            },
          }}
        >
          {() => null}
        </Tab.Screen>
        {screens.slice(CHARGE_TAB_INDEX)}
      </Tab.Navigator>
    </>
  );
}

/** A visited tab stays mounted, so it closes its listeners while another is selected. Home stays live. */
function TabLayout({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.name === name);

  return (
    <IsListeningContext value={isSelected || name === 'Home'}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </IsListeningContext>
  );
}
