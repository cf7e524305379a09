import { describe, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestUser, getCaller, TEST_PASSWORD, type TestUser } from '../../support/TestUser';
import { canSignIn, createPasswordToken, getOutcome, getPasswordCaller, requestIdToken } from './accountFixtures';

const NEW_PASSWORD = 'uma-senha-nova';

const server = await setUpTestServer();

function changePassword(user: TestUser, passwordToken: string): Promise<{ customToken: string }> {
  return user.call('changePassword', { passwordToken, newPassword: NEW_PASSWORD });
}

describe('changePassword', () => {
  test('replaces the password', async () => {
    const user = await createTestUser(server);

    await changePassword(user, await createPasswordToken(server, user));

    expect(await canSignIn(server, user.email, NEW_PASSWORD)).toBe(true);
    expect(await canSignIn(server, user.email, TEST_PASSWORD)).toBe(false);
  });

  test('ends the other sessions and starts a new one', async () => {
    const user = await createTestUser(server);

    const { customToken } = await changePassword(user, await createPasswordToken(server, user));

    expect(await getOutcome(user.call('listSolelyOwnedCompanies', {}))).toBe('sessionRevoked');
    expect(getCaller(customToken).token).toEqual({ codeVerified: true, sessionVersion: 2 });
  });

  test("refuses another user's password token", async () => {
    const user = await createTestUser(server);
    const passwordToken = await createPasswordToken(server, await createTestUser(server));

    expect(await getOutcome(changePassword(user, passwordToken))).toBe('wrongPassword');
  });

  test("refuses the session's own ID token", async () => {
    const user = await createTestUser(server);
    const idToken = await requestIdToken(server, 'signInWithCustomToken', { token: user.customToken });
    server.clock.reset();

    expect(await getOutcome(changePassword(user, idToken ?? ''))).toBe('wrongPassword');
  });

  test('refuses a password sign-in older than 5 minutes', async () => {
    const user = await createTestUser(server);
    const passwordToken = await createPasswordToken(server, user);
    server.clock.advance(300_001);

    expect(await getOutcome(changePassword(user, passwordToken))).toBe('wrongPassword');
  });

  test('refuses a malformed token', async () => {
    expect(await getOutcome(changePassword(await createTestUser(server), 'not-a-token'))).toBe('wrongPassword');
  });
});

describe('signOutEverywhere', () => {
  test('refuses the earlier tokens at once and revokes the refresh tokens', async () => {
    const user = await createTestUser(server);
    const revokeRefreshTokens = vi.spyOn(server.context.auth, 'revokeRefreshTokens');

    await user.call('signOutEverywhere', {});

    expect(await getOutcome(user.call('listSolelyOwnedCompanies', {}))).toBe('sessionRevoked');
    expect(revokeRefreshTokens).toHaveBeenCalledWith(user.id);
  });

  test('allows a new sign-in', async () => {
    const user = await createTestUser(server);
    await user.call('signOutEverywhere', {});
    await server.call(getPasswordCaller(user.id), 'sendSignInCode', { language: 'en' });

    const request = { code: server.getLatestCode(user.email), language: 'en' } as const;
    const { customToken } = await server.call(getPasswordCaller(user.id), 'verifySignInCode', request);

    expect(await getOutcome(server.call(getCaller(customToken), 'listSolelyOwnedCompanies', {}))).toBe('ok');
  });
});
