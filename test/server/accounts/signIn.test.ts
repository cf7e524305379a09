import { DomainError } from '@vintem/domain';
import { expect, test, vi } from 'vitest';
import type { Caller } from '../../../functions/src/callables/authorize';
import { getUsers } from '../../../functions/src/core/references';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestUser, getCaller } from '../../support/TestUser';
import { createAddress, getOutcome, getPasswordCaller, getWrongCode, registerAccount } from './accountFixtures';

const server = await setUpTestServer();
const { auth, firestore, mailer } = server.context;

function sendCode(caller: Caller | undefined): Promise<null> {
  return server.call(caller, 'sendSignInCode', { language: 'pt-BR' });
}

function verifyCode(caller: Caller, code: string, name = 'Ana Souza'): Promise<{ customToken: string }> {
  return server.call(caller, 'verifySignInCode', { code, name, language: 'pt-BR' });
}

async function registerWithCode(email?: string) {
  const account = await registerAccount(server, email);
  await sendCode(account.caller);
  return { ...account, code: server.getLatestCode(account.email) };
}

test('returns a token with the session claims, and stores none on the account', async () => {
  const { id, caller, code } = await registerWithCode();

  const { customToken } = await verifyCode(caller, code);

  expect(getCaller(customToken)).toEqual({ uid: id, token: { codeVerified: true, sessionVersion: 1 } });
  expect((await auth.getUser(id)).customClaims).toBeUndefined();
});

test('records the address and the name at the first code only', async () => {
  const { id, email } = await createTestUser(server, { name: 'Ana Souza' });
  await sendCode(getPasswordCaller(id));

  await verifyCode(getPasswordCaller(id), server.getLatestCode(email), 'Outro Nome');

  expect((await getUsers(server.context).doc(id).get()).data()).toMatchObject({ email, name: 'Ana Souza' });
});

test('requires a password sign-in to send a code', async () => {
  expect(await getOutcome(sendCode(undefined))).toBe('unauthenticated');
});

test('opens nothing else to a password sign-in', async () => {
  const { id } = await createTestUser(server);

  expect(await getOutcome(server.call(getPasswordCaller(id), 'exportPersonalData', {}))).toBe('unauthenticated');
});

test('stores neither the code nor the address', async () => {
  const { email, code } = await registerWithCode();

  const stored = JSON.stringify((await firestore.collection('emailCodes').get()).docs.map((item) => item.data()));

  expect(stored).toContain('codeHash');
  expect(stored).not.toContain(`"${code}"`);
  expect(stored).not.toContain(email);
});

test('accepts a pasted code with spaces', async () => {
  const { caller, code } = await registerWithCode();

  expect(await getOutcome(verifyCode(caller, ` ${code.slice(0, 3)} ${code.slice(3)}\n`))).toBe('ok');
});

test('accepts a code once among concurrent calls', async () => {
  const { caller, code } = await registerWithCode();

  const outcomes = await Promise.all([1, 2, 3].map(() => getOutcome(verifyCode(caller, code))));

  expect(outcomes.sort()).toEqual(['codeExpired', 'codeExpired', 'ok']);
});

test.each([
  [599_999, 'ok'],
  [600_000, 'codeExpired'],
])('answers a code that is %i ms old with %s', async (ageMs, expected) => {
  const { caller, code } = await registerWithCode();
  server.clock.advance(ageMs);

  expect(await getOutcome(verifyCode(caller, code))).toBe(expected);
});

test('accepts the right code at the fifth attempt', async () => {
  const { caller, code } = await registerWithCode();
  for (let attempt = 1; attempt <= 4; attempt += 1) await getOutcome(verifyCode(caller, getWrongCode(code)));

  expect(await getOutcome(verifyCode(caller, code))).toBe('ok');
});

test('counts every concurrent wrong attempt, and refuses the right code after five', async () => {
  const { caller, code } = await registerWithCode();

  const attempts = Array.from({ length: 12 }, () => getOutcome(verifyCode(caller, getWrongCode(code))));

  expect((await Promise.all(attempts)).filter((outcome) => outcome === 'invalidCode')).toHaveLength(4);
  expect(await getOutcome(verifyCode(caller, code))).toBe('codeAttemptsExceeded');
});

test.each([
  [29_999, 'codeResendTooSoon'],
  [30_000, 'ok'],
])('answers a resend after %i ms with %s', async (elapsedMs, expected) => {
  const { caller } = await registerWithCode();
  server.clock.advance(elapsedMs);

  expect(await getOutcome(sendCode(caller))).toBe(expected);
});

test('replaces the code on a resend', async () => {
  const { caller, email, code } = await registerWithCode();
  server.clock.advance(30_000);
  await sendCode(caller);

  expect(await getOutcome(verifyCode(caller, code))).toBe('invalidCode');
  expect(await getOutcome(verifyCode(caller, server.getLatestCode(email)))).toBe('ok');
});

test('sends at most 10 codes in any hour', async () => {
  const { caller } = await registerAccount(server);
  for (let sentCount = 0; sentCount < 10; sentCount += 1) {
    await sendCode(caller);
    server.clock.advance(60_000);
  }

  expect(await getOutcome(sendCode(caller))).toBe('codeLimitReached');
  server.clock.advance(50 * 60_000);
  expect(await getOutcome(sendCode(caller))).toBe('ok');
});

test('allows an immediate retry after the e-mail was not sent', async () => {
  const { caller } = await registerAccount(server);
  vi.spyOn(mailer, 'sendEmail').mockRejectedValueOnce(new DomainError('emailNotSent'));

  expect(await getOutcome(sendCode(caller))).toBe('emailNotSent');
  expect(await getOutcome(sendCode(caller))).toBe('ok');
});

test('sends later codes to the recorded address after the address changes in Firebase Authentication', async () => {
  const { id, email } = await createTestUser(server);
  await auth.updateUser(id, { email: createAddress() });
  const sentCount = server.emails.length;

  await sendCode(getPasswordCaller(id));

  expect(server.emails.slice(sentCount).map((sent) => sent.to)).toEqual([email]);
});

test('does not verify one address with the code sent to another', async () => {
  const { id, caller, code } = await registerWithCode();
  await auth.updateUser(id, { email: createAddress() });

  expect(await getOutcome(verifyCode(caller, code))).toBe('invalidCode');
});

test('refuses a second account with an address that is already recorded', async () => {
  const { id, email } = await createTestUser(server);
  await auth.updateUser(id, { email: createAddress() });
  const second = await registerAccount(server, email);

  expect(await getOutcome(sendCode(second.caller))).toBe('emailInUse');
});

test('writes the e-mail in the requested language', async () => {
  const { caller } = await registerAccount(server);

  await server.call(caller, 'sendSignInCode', { language: 'en' });

  expect(server.emails.at(-1)?.subject).toBe('Your code to sign in to Vintém');
});
