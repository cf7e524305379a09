import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestUser, getCaller, TEST_PASSWORD } from '../../support/TestUser';
import {
  canSignIn,
  createAddress,
  getOutcome,
  getPasswordCaller,
  getWrongCode,
  registerAccount,
} from './accountFixtures';

const NEW_PASSWORD = 'uma-senha-nova';

const server = await setUpTestServer();
const { auth } = server.context;

function sendCode(email: string): Promise<null> {
  return server.call(undefined, 'sendPasswordResetCode', { email, language: 'pt-BR' });
}

function submitCode(email: string, code: string, newPassword = NEW_PASSWORD): Promise<{ customToken: string }> {
  return server.call(undefined, 'resetPassword', { email, code, newPassword, language: 'pt-BR' });
}

async function resetPassword(email: string): Promise<{ customToken: string }> {
  await sendCode(email);
  return submitCode(email, server.getLatestCode(email));
}

test('replaces the password', async () => {
  const { email } = await createTestUser(server);

  await resetPassword(email);

  expect(await canSignIn(server, email, NEW_PASSWORD)).toBe(true);
  expect(await canSignIn(server, email, TEST_PASSWORD)).toBe(false);
});

test('ends the other sessions and starts a new one', async () => {
  const user = await createTestUser(server);

  const { customToken } = await resetPassword(user.email);

  expect(await getOutcome(user.call('listSolelyOwnedCompanies', {}))).toBe('sessionRevoked');
  expect(await getOutcome(server.call(getCaller(customToken), 'listSolelyOwnedCompanies', {}))).toBe('ok');
});

test('accepts the address with capitals and spaces', async () => {
  const { email } = await createTestUser(server);
  await sendCode(` ${email.toUpperCase()} `);

  expect(await getOutcome(submitCode(email, server.getLatestCode(email)))).toBe('ok');
});

test('keeps the code valid when the new password is too short', async () => {
  const { email } = await createTestUser(server);
  await sendCode(email);
  const code = server.getLatestCode(email);

  expect(await getOutcome(submitCode(email, code, '123456789'))).toBe('passwordTooShort');
  expect(await getOutcome(submitCode(email, code))).toBe('ok');
});

test('works for an account that never verified a code', async () => {
  const { email } = await registerAccount(server, 'nunca.verificou@example.com');

  const { customToken } = await resetPassword(email);

  const { json } = await server.call(getCaller(customToken), 'exportPersonalData', {});
  expect(JSON.parse(json).profile).toMatchObject({ email, name: 'nunca.verificou' });
});

test('refuses a sign-in code', async () => {
  const { id, email } = await createTestUser(server);
  await server.call(getPasswordCaller(id), 'sendSignInCode', { language: 'pt-BR' });

  expect(await getOutcome(submitCode(email, server.getLatestCode(email)))).toBe('invalidCode');
});

test.each(['known', 'unknown'])('gives the same errors and limits to an address that is %s', async (kind) => {
  const email = kind === 'known' ? (await createTestUser(server)).email : createAddress();
  const outcomes = [await getOutcome(sendCode(email)), await getOutcome(sendCode(email))];
  const wrongCode = kind === 'known' ? getWrongCode(server.getLatestCode(email)) : '000000';
  for (let attempt = 1; attempt <= 5; attempt += 1) outcomes.push(await getOutcome(submitCode(email, wrongCode)));
  for (let sentCount = 1; sentCount <= 10; sentCount += 1) {
    server.clock.advance(30_000);
    outcomes.push(await getOutcome(sendCode(email)));
  }

  expect(outcomes).toEqual([
    'ok',
    'codeResendTooSoon',
    ...Array(4).fill('invalidCode'),
    'codeAttemptsExceeded',
    ...Array(9).fill('ok'),
    'codeLimitReached',
  ]);
});

test('sends no code to an address that was only set in Firebase Authentication', async () => {
  const { id } = await createTestUser(server);
  const otherAddress = createAddress();
  await auth.updateUser(id, { email: otherAddress });

  await sendCode(otherAddress);

  expect(server.emails.at(-1)).toMatchObject({ to: otherAddress, subject: 'Não encontramos sua conta no Vintém' });
  expect(server.emails.at(-1)?.text).not.toMatch(/\d{6}/);
});

test('returns the recorded address to its user after it was changed and registered again', async () => {
  const { id, email } = await createTestUser(server);
  await auth.updateUser(id, { email: createAddress() });
  await registerAccount(server, email);

  await resetPassword(email);

  expect((await auth.getUserByEmail(email)).uid).toBe(id);
  expect(await canSignIn(server, email, NEW_PASSWORD)).toBe(true);
});

test('restores a credential that was deleted in Firebase Authentication', async () => {
  const { id, email } = await createTestUser(server);
  await auth.deleteUser(id);

  await resetPassword(email);

  expect((await auth.getUserByEmail(email)).uid).toBe(id);
});
