import { randomUUID } from 'node:crypto';
import type { OperationInput, OperationName, OperationResponse } from '@vintem/domain';
import type { Caller } from '../../functions/src/callables/authorize';
import type { LocalServer } from './LocalServer';

export const TEST_PASSWORD = 'senha-de-teste';

export interface TestUser {
  id: string;
  name: string;
  email: string;
  password: string;
  caller: Caller;
  /** Signs the app in with a verified code. */
  customToken: string;
  /** A member's calls name their company. */
  call: <Name extends OperationName>(
    operation: Name,
    request: OperationInput<Name>,
  ) => Promise<OperationResponse<Name>>;
}

export interface TestUserOptions {
  name?: string;
  email?: string;
  password?: string;
}

/** The caller that a sign-in with `customToken` becomes. */
export function getCaller(customToken: string): Caller {
  const payload = JSON.parse(Buffer.from(customToken.split('.')[1] ?? '', 'base64url').toString());
  return { uid: payload.uid, token: payload.claims };
}

/** Registers a user and verifies the e-mail code. */
export async function createTestUser(server: LocalServer, options: TestUserOptions = {}): Promise<TestUser> {
  const { name = 'Ana Souza', email = `${randomUUID().slice(0, 13)}@example.com`, password = TEST_PASSWORD } = options;
  const { uid } = await server.context.auth.createUser({ email, password });
  const passwordCaller = { uid, token: { email } };
  await server.call(passwordCaller, 'sendSignInCode', { language: 'pt-BR' });
  const code = server.getLatestCode(email);
  const { customToken } = await server.call(passwordCaller, 'verifySignInCode', { code, name, language: 'pt-BR' });
  const caller = getCaller(customToken);
  return {
    id: uid,
    name,
    email,
    password,
    caller,
    customToken,
    call: (operation, request) => server.call(caller, operation, request),
  };
}

export function bindToCompany(server: LocalServer, user: TestUser, companyId: string): TestUser {
  return { ...user, call: (operation, request) => server.call(user.caller, operation, request, companyId) };
}
