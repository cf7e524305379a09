import type { RouteDefinition } from '@/navigation/types';

import { EmailCodeScreen } from './EmailCodeScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export const authRoutes: RouteDefinition[] = [
  { name: 'SignIn', component: SignInScreen, access: 'signedOut', path: 'sign-in' },
  { name: 'Register', component: RegisterScreen, access: 'signedOut', path: 'register' },
  { name: 'EmailCode', component: EmailCodeScreen, access: 'signedOut' },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, access: 'signedOut', path: 'forgot-password' },
  { name: 'ResetPassword', component: ResetPasswordScreen, access: 'signedOut' },
];
