import { DomainError } from '@vintem/domain';
import { FirebaseAuthError, type DecodedIdToken } from 'firebase-admin/auth';
import type { UserContext } from '../core/context';

const MAX_SIGN_IN_AGE_MS = 5 * 60_000;
const REFUSED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Throws `wrongPassword` unless `passwordToken` comes from a recent password sign-in of the calling user. */
export async function assertRecentPassword(context: UserContext, passwordToken: string): Promise<void> {
  const token = await decodeToken(context, passwordToken);
  if (
    token?.uid === context.user.id &&
    token.firebase.sign_in_provider === 'password' &&
    context.getNow().getTime() - token.auth_time * 1000 <= MAX_SIGN_IN_AGE_MS
  ) {
    return;
  }
  throw new DomainError('wrongPassword', {
    message: `passwordToken is not from a password sign-in of the caller in the last ${MAX_SIGN_IN_AGE_MS} ms`,
    param: 'passwordToken',
  });
}

async function decodeToken(context: UserContext, idToken: string): Promise<DecodedIdToken | null> {
  const checkRevoked = true;
  try {
    return await context.auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (error instanceof FirebaseAuthError && REFUSED_TOKEN_CODES.includes(error.code)) return null;
    throw error;
  }
}
