import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useAppServices } from '@/hooks/useAppServices';

import { buildLinking } from './linking';
import { getAvailableRoutes, type Audience } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator();

interface StackNavigatorProps {
  audience: Audience;
  initialState?: InitialState;
  /** The link that launched the app opens once, not again after a change of company. */
  shouldOpenLaunchLink?: boolean;
  shouldOfferInvitation?: boolean;
  onReady?: () => void;
  onInvitationOffered?: () => void;
}

function getRootRouteName(audience: Audience): string {
  if (audience === 'signedOut') return 'SignIn';
  return audience === 'user' ? 'Onboarding' : 'Tabs';
}

export function StackNavigator({
  audience,
  initialState,
  shouldOpenLaunchLink = true,
  shouldOfferInvitation = false,
  onReady,
  onInvitationOffered,
}: StackNavigatorProps): ReactElement {
  const { deepLinks } = useAppServices();
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const rootRouteName = getRootRouteName(audience);
  const routes = useMemo(() => getAvailableRoutes(audience), [audience]);
  const linking = useMemo(() => buildLinking(routes, rootRouteName, deepLinks), [deepLinks, rootRouteName, routes]);
  const [startState] = useState(
    initialState ?? (shouldOpenLaunchLink ? undefined : { routes: [{ name: rootRouteName }] }),
  );

  useEffect(() => {
    if (!isReady || !shouldOfferInvitation) return;
    navigationRef.navigate('InvitationOffer');
    onInvitationOffered?.();
  }, [isReady, navigationRef, onInvitationOffered, shouldOfferInvitation]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={startState}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        onReady?.();
      }}
    >
      <Stack.Navigator
        initialRouteName={rootRouteName}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, navigation, children }) => (
          <ErrorBoundary onBack={route.name === rootRouteName ? undefined : navigation.goBack}>
            {children}
          </ErrorBoundary>
        )}
      >
        {rootRouteName === 'Tabs' && (
          <Stack.Screen name="Tabs">{() => <TabNavigator routes={routes.tabRoutes} />}</Stack.Screen>
        )}
        {routes.stackRoutes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
