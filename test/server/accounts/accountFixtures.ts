import { randomUUID } from 'node:crypto';
import { DomainError } from '@vintem/domain';
import { getLocalUrl } from '../../../dev/stack/settings';
import type { Caller } from '../../../functions/src/callables/authorize';
import type { LocalServer } from '../../support/LocalServer';
import { TEST_PASSWORD } from '../../support/TestUser';

export function createAddress(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function getPasswordCaller(uid: string): Caller {
  return { uid, token: {} };
}

/** An account in Firebase Authentication that has verified no code. */
export async function registerAccount(
  server: LocalServer,
  email = createAddress(),
): Promise<{ id: string; email: string; caller: Caller }> {
  const { uid } = await server.context.auth.createUser({ email, password: TEST_PASSWORD });
  return { id: uid, email, caller: getPasswordCaller(uid) };
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

/** Resolves to `ok`, or to the code of the DomainError that `call` rejects with. */
export async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof DomainError) return error.code;
    throw error;
  }
}

/** Resolves to the ID token, or to undefined when the Auth emulator refuses the sign-in. */
export async function requestIdToken(
  server: LocalServer,
  method: 'signInWithPassword' | 'signInWithCustomToken',
  credentials: Record<string, string>,
): Promise<string | undefined> {
  const response = await fetch(`${getLocalUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}`, {
    method: 'POST',
    // The emulator's documented admin credential, which it requires for `targetProjectId`.
    headers: { 'Content-Type': 'application/json', Authorization: 'Bearer owner' },
    body: JSON.stringify({ ...credentials, returnSecureToken: true, targetProjectId: server.projectId }),
  });
  return ((await response.json()) as { idToken?: string }).idToken;
}

export async function canSignIn(server: LocalServer, email: string, password: string): Promise<boolean> {
  return (await requestIdToken(server, 'signInWithPassword', { email, password })) !== undefined;
}

/** Also moves the server's clock to the machine's, by which the Auth emulator dates the token. */
export async function createPasswordToken(
  server: LocalServer,
  { email, password }: { email: string; password: string },
): Promise<string> {
  const idToken = await requestIdToken(server, 'signInWithPassword', { email, password });
  if (!idToken) throw new Error(`The Auth emulator refused the password of ${email}`);
  server.clock.reset();
  return idToken;
}
