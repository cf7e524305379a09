import type { RouteDefinition } from '@/navigation/types';

import { AccountScreen } from './AccountScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CloseCompanyScreen } from './CloseCompanyScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const accountRoutes: RouteDefinition[] = [
  { name: 'Account', component: AccountScreen, access: 'user', path: 'account' },
  { name: 'ChangePassword', component: ChangePasswordScreen, access: 'user' },
  { name: 'DeleteAccount', component: DeleteAccountScreen, access: 'user', path: 'account/delete' },
  { name: 'CloseCompany', component: CloseCompanyScreen, access: 'manageCompany' },
  { name: 'Privacy', component: PrivacyScreen, access: 'public', path: 'privacy' },
];
