import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Permission } from '@vintem/domain';
import type { ComponentType } from 'react';

import type { AccountParams } from './params/account';
import type { AlertsParams } from './params/alerts';
import type { AuditParams } from './params/audit';
import type { AuthParams } from './params/auth';
import type { BillsParams } from './params/bills';
import type { ChargesParams } from './params/charges';
import type { DevicesParams } from './params/devices';
import type { FeesParams } from './params/fees';
import type { IntegrationsParams } from './params/integrations';
import type { MembersParams } from './params/members';
import type { OnboardingParams } from './params/onboarding';
import type { ReceivablesParams } from './params/receivables';
import type { ReportsParams } from './params/reports';
import type { SalesParams, SalesTabParams } from './params/sales';
import type { SettingsParams } from './params/settings';
import type { StatementParams, StatementTabParams } from './params/statement';
import type { WithdrawalsParams } from './params/withdrawals';

export type TabParams = {
  Home: undefined;
  Sales: SalesTabParams;
  Statement: StatementTabParams;
  AlertsTab: undefined;
  More: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AlertsParams &
  AuditParams &
  AuthParams &
  BillsParams &
  ChargesParams &
  DevicesParams &
  FeesParams &
  IntegrationsParams &
  MembersParams &
  OnboardingParams &
  ReceivablesParams &
  ReportsParams &
  SalesParams &
  SettingsParams &
  StatementParams &
  WithdrawalsParams;

export type TabName = keyof TabParams;
export type RouteName = TabName | Exclude<keyof StackParams, 'Tabs'>;
export type AppNavigation = NativeStackNavigationProp<StackParams>;
/** Read a screen's params with `useRoute<AppRoute<'SaleDetail'>>().params`. */
export type AppRoute<Name extends RouteName> = RouteProp<StackParams & TabParams, Name>;

/**
 * Who has the route: anyone (`public`), signed-out users only, any signed-in user (`user`), or a member of the
 * current company whose role has the permission. Every role has `viewSales`.
 */
export type RouteAccess = 'public' | 'signedOut' | 'user' | Permission;

export interface RouteDefinition {
  name: RouteName;
  component: ComponentType;
  access: RouteAccess;
  /** The deep link, such as `sales/:saleId`. Without it no link opens the route. */
  path?: string;
  /** Converts and validates link params. A query param that is not listed here is dropped. */
  parse?: Record<string, (value: string) => unknown>;
  /** For stack routes only. A modal `presentation` would appear above the session lock. */
  options?: Omit<NativeStackNavigationOptions, 'presentation'>;
}
