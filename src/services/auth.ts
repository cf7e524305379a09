import { DomainError } from '@vintem/domain';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { hasErrorCode } from '@/lib/hasErrorCode';

import type { AppServices } from './core/appServices';

export interface Credentials {
  email: string;
  password: string;
}

/** Allows the `password` operations, and nothing else. */
export async function signInWithPassword(
  { backend, connection }: AppServices,
  credentials: Credentials,
): Promise<void> {
  await connection.sendRequest(() =>
    signInWithEmailAndPassword(backend.passwordAuth, credentials.email, credentials.password),
  );
}

export async function registerWithPassword(services: AppServices, credentials: Credentials): Promise<void> {
  const { backend, connection } = services;
  try {
    await connection.sendRequest(() =>
      createUserWithEmailAndPassword(backend.passwordAuth, credentials.email, credentials.password),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'emailInUse')) throw error;
    // An earlier attempt with the same password may have stopped before its code was verified.
    await signInWithPassword(services, credentials).catch((signInError: unknown) => {
      throw hasErrorCode(signInError, 'invalidCredentials') ? error : signInError;
    });
  }
}

/** Checks the signed-in user's password and returns the `passwordToken` that account operations take. */
export async function createPasswordToken(
  { backend, connection }: AppServices,
  credentials: Credentials,
): Promise<string> {
  try {
    return await connection.sendRequest(async () => {
      const { user } = await signInWithEmailAndPassword(backend.passwordAuth, credentials.email, credentials.password);
      return user.getIdToken();
    });
  } catch (error) {
    throw hasErrorCode(error, 'invalidCredentials')
      ? new DomainError('wrongPassword', { param: 'password', cause: error })
      : error;
  } finally {
    await signOut(backend.passwordAuth);
  }
}
