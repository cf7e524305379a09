import type { auth as ptBR } from '../pt-BR/auth';

export const auth: typeof ptBR = {
  tagline: 'Every cent of your sales, in plain sight.',
  unreachable: 'We could not connect. Check your internet and try again.',
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordChanged: 'Password changed',
  passwordHint: 'Use {{length}} or more characters.',
  signIn: {
    submit: 'Sign in',
    forgotPassword: 'Forgot password',
    register: 'Create account',
  },
  register: {
    title: 'Create your account',
    subtitle: 'It takes a minute. Then you register your business or accept an invitation.',
    name: 'Your name',
    privacy: 'How we look after your data',
  },
  code: {
    title: 'Check your e-mail',
  },
  forgotPassword: {
    title: 'Forgot your password?',
    subtitle: "Enter your account's e-mail. We will send a code so you can create a new one.",
    submit: 'Send code',
  },
  resetPassword: {
    title: 'Create a new password',
    sentTo: 'If there is an account, we sent a 6-digit code to',
    submit: 'Save and sign in',
  },
};
