import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { STORED_COPIES_KEY } from '@/services/live/storedCopies';

import { getUsers } from '../../functions/src/core/references';
import { createTestCompany } from '../support/TestCompany';
import { createTestUser, type TestUser } from '../support/TestUser';
import { fillField, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

async function readUser({ id }: TestUser) {
  return (await getUsers(getServer().context).doc(id).get()).data();
}

async function openAccount() {
  const company = await createTestCompany(getServer());
  const app = await renderApp({ user: company.owner, url: 'vintem://account' });
  return { app, company, owner: company.owner };
}

test('saves a new name', async () => {
  const { owner } = await openAccount();

  await pressButton('Edit name');
  await fillField('Your name', '  Ana Maria Souza ');
  await pressButton('Save');

  expect(await screen.findByText('Ana Maria Souza')).toBeOnTheScreen();
  expect(await readUser(owner)).toMatchObject({ name: 'Ana Maria Souza' });
});

test('shares a copy of the personal data as a JSON file', async () => {
  const { app, owner } = await openAccount();

  await pressButton(/Get a copy of my data/);

  await waitFor(() => expect(app.platform.records.sharedFiles).toHaveLength(1));
  const [file] = app.platform.records.sharedFiles;
  expect(file?.fileName).toMatch(/^vintem-my-data-\d{4}-\d{2}-\d{2}\.json$/);
  expect(JSON.parse(file?.text ?? '')).toMatchObject({
    profile: { name: 'Ana Souza', email: owner.email },
    memberships: [{ tradeName: 'Padaria Aurora', role: 'owner' }],
  });
});

test('the privacy notice opens signed out, and says that sign-in data leaves Brazil', async () => {
  await renderApp({ url: 'vintem://privacy' });

  expect(await screen.findByText('In the United States')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open Account and security' })).toBeNull();
});

describe('changing the password', () => {
  async function submitPasswords(currentPassword: string, newPassword: string) {
    await pressButton(/Change password/);
    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressButton('Save new password');
  }

  test('keeps this session live, and ends the others', async () => {
    const { app, owner } = await openAccount();

    await submitPasswords(owner.password, 'a-brand-new-password');
    await screen.findByText('Password changed');

    // The listeners are reopening, when the emulator can drop a change, so the write repeats until one is delivered.
    await waitFor(async () => {
      await getUsers(getServer().context).doc(owner.id).update({ name: 'Ana Renamed', updatedAt: new Date() });
      expect(screen.getByText('Ana Renamed')).toBeOnTheScreen();
    });
    await expect(owner.call('exportPersonalData', {})).rejects.toMatchObject({ code: 'sessionRevoked' });
    const { user } = await signInWithEmailAndPassword(app.backend.passwordAuth, owner.email, 'a-brand-new-password');
    expect(user.uid).toBe(owner.id);
  });

  test('refuses a wrong current password, and keeps the new one typed', async () => {
    await openAccount();

    await submitPasswords('not-the-password', 'a-brand-new-password');

    expect(await screen.findByText('Wrong password. Check it and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a-brand-new-password');
  });
});

describe('signing out of all phones', () => {
  test('signs this phone out, and revokes the other sessions', async () => {
    const { owner } = await openAccount();

    await pressButton(/Sign out of all phones/);
    await pressButton('Sign out of all');

    expect(await screen.findByText('You are signed out of all phones')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await expect(owner.call('exportPersonalData', {})).rejects.toMatchObject({ code: 'sessionRevoked' });
  });

  test('from another phone ends this open app at once, and erases its stored data', async () => {
    const company = await createTestCompany(getServer());
    await company.sendSale({ grossCents: 4_290 });
    await renderApp({ user: company.owner });
    await screen.findAllByText('R$ 42,90');

    await company.owner.call('signOutEverywhere', {});

    expect(await screen.findByRole('button', { name: 'Sign in' }, { timeout: 5_000 })).toBeOnTheScreen();
    await waitFor(async () => expect(await AsyncStorage.getItem(STORED_COPIES_KEY)).toBeNull());
  });
});

describe('deleting the account', () => {
  async function confirmDeletion(password: string) {
    await pressButton('Delete my account');
    await fillField('Password', password);
    await pressButton('Delete for good');
  }

  test("erases a manager's name and e-mail, and the ledger still verifies", async () => {
    const company = await createTestCompany(getServer());
    await company.fund(10_000);
    const manager = await company.addMember('manager');
    await renderApp({ user: manager, url: 'vintem://account/delete' });

    await confirmDeletion(manager.password);

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await readUser(manager)).toBeUndefined();
    const records = JSON.stringify([await company.list('members'), await company.list('auditEvents')]);
    expect(records).not.toMatch(new RegExp(`Bruno Alves|${manager.email}`));
    expect(await company.verifyLedger()).toEqual([]);
  });

  test('deletes nothing with a wrong password', async () => {
    const user = await createTestUser(getServer());
    await renderApp({ user, url: 'vintem://account/delete' });

    await confirmDeletion('not-the-password');

    expect(await screen.findByText('Wrong password. Check it and try again.')).toBeOnTheScreen();
    expect(await readUser(user)).toMatchObject({ name: 'Ana Souza' });
  });

  test('tells a sole owner what to resolve in each company', async () => {
    const company = await createTestCompany(getServer());
    await company.fund(12_345);
    const otherCompany = await createTestCompany(getServer(), { owner: company.owner, tradeName: 'Café da Ana' });
    await otherCompany.sendSale({ method: 'transfer', grossCents: 6_700 });

    await renderApp({ user: company.owner, url: 'vintem://account/delete' });

    expect(await screen.findByText(/You are the only owner of 2 companies/)).toBeOnTheScreen();
    expect(screen.getByText('R$ 123,45')).toBeOnTheScreen();
    expect(screen.getByText('R$ 67,00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('a sole owner closes an empty company, and is left with Onboarding', async () => {
    const company = await createTestCompany(getServer());
    await renderApp({ user: company.owner, url: 'vintem://account/delete' });

    await pressButton(/Close company/);
    await screen.findByText('The whole team loses access, including you.');
    await pressButton(/Close company/);
    await fillField('Password', company.owner.password);
    await pressButton('Close for good');

    expect(await screen.findByText('Company closed')).toBeOnTheScreen();
    expect(await screen.findByText("What is your business's CNPJ or CPF?")).toBeOnTheScreen();
    expect(await company.getCompany()).toMatchObject({ status: 'closed' });
  });
});
