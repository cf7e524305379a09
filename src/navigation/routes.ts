import { hasPermission, type Role } from '@vintem/domain';

import { accountRoutes } from '@/pages/account/routes';
import { alertsRoutes } from '@/pages/alerts/routes';
import { auditRoutes } from '@/pages/audit/routes';
import { authRoutes } from '@/pages/auth/routes';
import { billsRoutes } from '@/pages/bills/routes';
import { chargesRoutes } from '@/pages/charges/routes';
import { devicesRoutes } from '@/pages/devices/routes';
import { feesRoutes } from '@/pages/fees/routes';
import { homeRoutes } from '@/pages/home/routes';
import { integrationsRoutes } from '@/pages/integrations/routes';
import { membersRoutes } from '@/pages/members/routes';
import { moreRoutes } from '@/pages/more/routes';
import { onboardingRoutes } from '@/pages/onboarding/routes';
import { receivablesRoutes } from '@/pages/receivables/routes';
import { reportsRoutes } from '@/pages/reports/routes';
import { salesRoutes } from '@/pages/sales/routes';
import { settingsRoutes } from '@/pages/settings/routes';
import { statementRoutes } from '@/pages/statement/routes';
import { withdrawalsRoutes } from '@/pages/withdrawals/routes';

import type { RouteDefinition, TabName } from './types';

const ROUTES: RouteDefinition[] = [
  ...accountRoutes,
  ...alertsRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...billsRoutes,
  ...chargesRoutes,
  ...devicesRoutes,
  ...feesRoutes,
  ...homeRoutes,
  ...integrationsRoutes,
  ...membersRoutes,
  ...moreRoutes,
  ...onboardingRoutes,
  ...receivablesRoutes,
  ...reportsRoutes,
  ...salesRoutes,
  ...settingsRoutes,
  ...statementRoutes,
  ...withdrawalsRoutes,
];

/** In tab bar order. */
const TAB_NAMES: TabName[] = ['Home', 'Sales', 'Statement', 'AlertsTab', 'More'];

/** `user` is signed in and has no company. */
export type Audience = 'signedOut' | 'user' | Role;

export interface AvailableRoutes {
  tabRoutes: (RouteDefinition & { name: TabName })[];
  stackRoutes: RouteDefinition[];
}

function isRouteAvailable({ name, access }: RouteDefinition, audience: Audience): boolean {
  if (access === 'public') return true;
  if (access === 'signedOut' || audience === 'signedOut') return access === audience;
  if (access === 'user' || audience === 'user') return access === 'user';
  // Alerts take the Statement's position in the tab bar.
  if (name === 'AlertsTab') return !hasPermission(audience, 'viewFinances');
  return hasPermission(audience, access);
}

export function getAvailableRoutes(audience: Audience): AvailableRoutes {
  const routes = ROUTES.filter((route) => isRouteAvailable(route, audience));
  return {
    tabRoutes: TAB_NAMES.flatMap((name) =>
      routes.filter((route) => route.name === name).map((route) => ({ ...route, name })),
    ),
    stackRoutes: routes.filter((route) => !TAB_NAMES.some((name) => name === route.name)),
  };
}
