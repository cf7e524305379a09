import type { accountsErrors as ptBR } from '@/locales/pt-BR/errors/accounts';

export const accountsErrors: typeof ptBR = {
  passwordTooShort: 'The password needs 10 or more characters.',
  passwordTooLong: 'The password can have up to 128 characters.',
  invalidCredentials: 'Wrong e-mail or password. Check them and try again.',
  wrongPassword: 'Wrong password. Check it and try again.',
  emailInUse: 'This e-mail already has an account. Enter its password, or tap “Forgot password”.',
  tooManyAttempts: 'Too many tries in a row. Wait a few minutes and try again.',
  invalidCode: 'Wrong code. Check the 6 digits in the latest e-mail.',
  codeExpired: 'This code has expired or was already used. Ask for a new one.',
  codeAttemptsExceeded: 'The wrong code was entered 5 times. Ask for a new one.',
  codeResendTooSoon: 'We have just sent a code. Wait 30 seconds to ask for another.',
  codeLimitReached: 'You have asked for 10 codes in the last hour. Try again later.',
  emailNotSent: 'We could not send the e-mail. Check the address and try again.',
  actionCodeRequired: 'Confirm with the code sent to your e-mail.',
  sessionRevoked: 'Your session has ended. Sign in again.',
  soleOwner: 'You are the only owner of a company. Make someone else an owner, or close the company, first.',
  companyHasOpenItems:
    'The company still has a balance, receivables, charges or payments in progress. Resolve them before closing it.',
};
