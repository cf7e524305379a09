import type { RouteDefinition } from '@/navigation/types';
import { ChangePixKeyScreen } from './ChangePixKeyScreen';
import { CompaniesScreen } from './CompaniesScreen';
import { CompanySettingsScreen } from './CompanySettingsScreen';
import { SettingsScreen } from './SettingsScreen';
import { UnitsScreen } from './UnitsScreen';

export const settingsRoutes: RouteDefinition[] = [
  { name: 'Settings', component: SettingsScreen, access: 'viewSales', path: 'settings' },
  { name: 'Companies', component: CompaniesScreen, access: 'viewSales', path: 'companies' },
  { name: 'CompanySettings', component: CompanySettingsScreen, access: 'manageCompany', path: 'settings/company' },
  { name: 'Units', component: UnitsScreen, access: 'manageCompany', path: 'settings/units' },
  { name: 'ChangePixKey', component: ChangePixKeyScreen, access: 'manageCompany' },
];
