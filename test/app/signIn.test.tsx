import { screen, waitFor } from '@testing-library/react-native';

import { PORTS } from '../../dev/stack/settings';
import { getInboxCode } from '../support/inbox';
import { createTestCompany } from '../support/TestCompany';
import { createTestUser } from '../support/TestUser';
import { getClosedPort } from './getClosedPort';
import { fillField, pressButton } from './interactions';
import { renderApp, type RunningApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';
import { createTestPlatform } from './testPlatform';

const { getServer } = setUpAppTests();

async function submitPassword(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function enterMailedCode(email: string) {
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await getInboxCode(email));
}

function waitForSession(app: RunningApp, email: string) {
  return waitFor(() => expect(app.backend.auth.currentUser?.email).toBe(email));
}

async function submitRegistration(email: string, password: string) {
  await pressButton('Create account');
  await fillField('Your name', 'Dora Reis');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Continue');
}

describe('sign-in', () => {
  test('opens Home with the password and the mailed code', async () => {
    const { owner } = await createTestCompany(getServer());
    await renderApp();

    await submitPassword(` ${owner.email.toUpperCase()} `, owner.password);
    await enterMailedCode(owner.email);

    expect(await screen.findByRole('tab', { name: 'Charge' })).toBeOnTheScreen();
  });

  test('keeps no session after the password alone', async () => {
    const { owner } = await createTestCompany(getServer());
    const app = await renderApp();
    await submitPassword(owner.email, owner.password);
    await screen.findByText('Check your e-mail');
    expect(app.backend.auth.currentUser).toBeNull();

    await app.restart();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('refuses a wrong password', async () => {
    const user = await createTestUser(getServer());
    await renderApp();

    await submitPassword(user.email, 'not-the-password');

    expect(await screen.findByText(/Wrong e-mail or password/)).toBeOnTheScreen();
  });

  test('refuses a wrong code, then accepts the mailed one', async () => {
    const user = await createTestUser(getServer());
    const app = await renderApp();
    await submitPassword(user.email, user.password);
    await screen.findByText(/Resend code in 0:\d\d/);

    await fillField('6-digit code', (await getInboxCode(user.email)) === '000000' ? '111111' : '000000');
    await screen.findByText(/Wrong code/);
    await enterMailedCode(user.email);

    await waitForSession(app, user.email);
  });

  test('is disabled offline', async () => {
    const platform = createTestPlatform();
    platform.setOnline(false);
    await renderApp({ platform });

    expect(await screen.findByRole('button', { name: 'You are offline' })).toBeDisabled();
  });

  test('is disabled when the server is unreachable, then offers a retry', async () => {
    const user = await createTestUser(getServer());
    await renderApp({ ports: { ...PORTS, functions: await getClosedPort() } });

    await submitPassword(user.email, user.password);

    expect(await screen.findByRole('button', { name: 'You are offline' })).toBeDisabled();
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test('returns to the sign-in screen when the session is revoked', async () => {
    const { owner } = await createTestCompany(getServer());
    await renderApp({ user: owner });
    await screen.findByRole('tab', { name: 'Charge' });

    await owner.call('signOutEverywhere', {});

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('registration', () => {
  test('creates the user with the typed name once the code is verified', async () => {
    const email = `${crypto.randomUUID()}@example.com`;
    const app = await renderApp();

    await submitRegistration(email, 'a-long-password');
    await enterMailedCode(email);

    await waitForSession(app, email);
    const user = await getServer().context.firestore.doc(`users/${app.backend.auth.currentUser?.uid}`).get();
    expect(user.data()).toMatchObject({ name: 'Dora Reis', email, language: 'en' });
  });

  test('refuses a password of 9 characters', async () => {
    await renderApp();

    await submitRegistration('dora@example.com', '123456789');

    expect(await screen.findByText(/needs 10 or more characters/)).toBeOnTheScreen();
  });

  test('refuses an address that has an account', async () => {
    const user = await createTestUser(getServer());
    await renderApp();

    await submitRegistration(user.email, 'another-password');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  test('offers a password reset for an address that has an account', async () => {
    const user = await createTestUser(getServer());
    await renderApp();
    await submitRegistration(user.email, 'another-password');
    await screen.findByText(/already has an account/);

    await pressButton('Forgot password');

    await screen.findByRole('heading', { name: 'Forgot your password?' });
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
  });
});

test('a forgotten password is replaced with the mailed code, which signs the user in', async () => {
  const { owner } = await createTestCompany(getServer());
  await renderApp();
  await fillField('E-mail', owner.email);
  await pressButton('Forgot password');
  await pressButton('Send code');

  await enterMailedCode(owner.email);
  await fillField('New password', 'a-brand-new-password');
  await pressButton('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Charge' })).toBeOnTheScreen();
});
