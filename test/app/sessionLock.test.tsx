import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { STORED_COPIES_KEY } from '@/services/live/storedCopies';

import { getInboxCode } from '../support/inbox';
import { createTestCompany, type TestCompany } from '../support/TestCompany';
import { fillField, pressButton } from './interactions';
import { setUpPhoneEvents } from './phoneEvents';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';
import { createTestPlatform, type TestPhoneState } from './testPlatform';

const { getServer } = setUpAppTests();
const phone = setUpPhoneEvents();

const FIVE_MINUTES_MS = 300_000;
const AMOUNT = 'R$ 42,90';
const GREETING = 'Hello, Ana';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany(getServer());
  await company.sendSale({ grossCents: 4_290 });
});

/** The user dismisses the automatic prompt, unless `phoneState` says otherwise. */
async function openApp(url?: string, phoneState: Partial<TestPhoneState> = {}) {
  const platform = createTestPlatform({ authenticationResult: 'canceled', ...phoneState });
  const app = await renderApp({ user: company.owner, url, platform });
  await (url ? screen.findByRole('button', { name: 'Back' }) : screen.findAllByText(AMOUNT));
  return app;
}

async function leaveAndReturn(durationMs: number) {
  await phone.setAppState('background');
  phone.passTime(durationMs);
  await phone.setAppState('active');
}

async function unlockWithBiometrics({ platform }: Awaited<ReturnType<typeof openApp>>) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Unlock with biometrics' })).toBeEnabled());
  platform.state.authenticationResult = 'confirmed';
  await pressButton('Unlock with biometrics');
}

describe('in the background', () => {
  test('stays unlocked after 4:59', async () => {
    const app = await openApp();

    await leaveAndReturn(299_000);

    expect(screen.getAllByText(AMOUNT)[0]).toBeVisible();
    expect(app.platform.records.authenticationPrompts).toEqual([]);
  });

  test('locks after 5:00, and hides the amounts and the tabs', async () => {
    await openApp();

    await leaveAndReturn(FIVE_MINUTES_MS);

    expect(screen.getByText(GREETING)).toBeVisible();
    expect(screen.queryAllByText(/R\$/)).toEqual([]);
    expect(screen.queryAllByRole('tab')).toEqual([]);
    expect(screen.getAllByText(AMOUNT, { includeHiddenElements: true })[0]).not.toBeVisible();
  });

  test.each(['inactive', 'background'] as const)('shows no amount while the app is %s', async (appState) => {
    await openApp();

    await phone.setAppState(appState);

    expect(screen.queryAllByText(/R\$/)).toEqual([]);
  });

  test.each([
    { name: 'to before the app left', awayMs: 10_000, clockOffsetMs: -3_600_000 },
    { name: 'to within the 5 minutes', awayMs: 3_600_000, clockOffsetMs: -3_540_000 },
  ])('locks when the clock is moved back $name', async ({ awayMs, clockOffsetMs }) => {
    await openApp();

    await phone.setAppState('background');
    phone.passTime(awayMs);
    phone.moveClock(clockOffsetMs);
    await phone.setAppState('active');

    expect(screen.getByText(GREETING)).toBeVisible();
  });
});

describe('after the app was closed', () => {
  async function closeApp(awayMs: number, clockOffsetMs = 0) {
    const app = await openApp();
    await phone.setAppState('background');
    await app.stop();
    phone.passTime(awayMs);
    phone.moveClock(clockOffsetMs);
    return app;
  }

  test('opens unlocked after 4:59', async () => {
    const app = await closeApp(299_000);

    await app.restart();

    expect((await screen.findAllByText(AMOUNT))[0]).toBeVisible();
    expect(app.platform.records.authenticationPrompts).toEqual([]);
  });

  test.each([
    { name: 'after 5:00', awayMs: FIVE_MINUTES_MS, clockOffsetMs: 0 },
    { name: 'when the clock was moved back', awayMs: 10_000, clockOffsetMs: -3_600_000 },
  ])('opens locked $name, with no screen rendered behind the lock', async ({ awayMs, clockOffsetMs }) => {
    const app = await closeApp(awayMs, clockOffsetMs);

    await app.restart();

    expect(await screen.findByText(GREETING)).toBeVisible();
    expect(screen.queryAllByText(/R\$/, { includeHiddenElements: true })).toEqual([]);
  });

  test('stays locked when the clock is moved back after the lock', async () => {
    const app = await closeApp(FIVE_MINUTES_MS);
    await app.restart();
    await screen.findByText(GREETING);

    phone.moveClock(-240_000);
    await app.restart();

    expect(await screen.findByText(GREETING)).toBeVisible();
  });

  test('opens locked when the stored copies are gone', async () => {
    const app = await closeApp(FIVE_MINUTES_MS);
    await AsyncStorage.removeItem(STORED_COPIES_KEY);

    await app.restart();

    expect(await screen.findByText(GREETING)).toBeVisible();
  });

  test('unlocks offline', async () => {
    const app = await closeApp(FIVE_MINUTES_MS);
    app.platform.setOnline(false);
    await app.restart();

    await unlockWithBiometrics(app);

    expect((await screen.findAllByText(AMOUNT))[0]).toBeVisible();
  });

  test.each(['launches the app', 'arrives at the lock'])('a link that %s opens after the unlock', async (timing) => {
    const app = await closeApp(FIVE_MINUTES_MS);
    await app.restart({ url: timing === 'launches the app' ? 'vintem://account' : undefined });
    await screen.findByText(GREETING);
    if (timing === 'arrives at the lock') await phone.openLink('vintem://account');

    await unlockWithBiometrics(app);

    expect(await screen.findByRole('heading', { name: 'Account and security' })).toBeVisible();
  });
});

describe('while locked', () => {
  test('a link waits for the unlock', async () => {
    const app = await openApp();
    await phone.setAppState('background');
    phone.passTime(FIVE_MINUTES_MS);
    await phone.openLink('vintem://account');
    await phone.setAppState('active');
    expect(screen.queryByText('Account and security', { includeHiddenElements: true })).toBeNull();

    await unlockWithBiometrics(app);

    expect(await screen.findByRole('heading', { name: 'Account and security' })).toBeVisible();
  });

  test('an open sheet shows the lock, and keeps its text for the unlock', async () => {
    const app = await openApp('vintem://account');
    await pressButton('Edit name');
    await fillField('Your name', 'Ana Maria');

    await leaveAndReturn(FIVE_MINUTES_MS);

    const [sheet] = screen.container.queryAll((element) => element.type === 'Modal');
    expect(sheet && within(sheet).getByText(GREETING, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Ana Maria')).toBeNull();

    await unlockWithBiometrics(app);

    expect(await screen.findByDisplayValue('Ana Maria')).toBeOnTheScreen();
  });

  test('prompts once, although the prompt itself sends the app to the background', async () => {
    const app = await openApp();
    await leaveAndReturn(FIVE_MINUTES_MS);
    await waitFor(() => expect(app.platform.records.authenticationPrompts).toEqual(['Unlock Vintém']));

    await leaveAndReturn(2_000);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Unlock with biometrics' })).toBeEnabled());
    expect(app.platform.records.authenticationPrompts).toEqual(['Unlock Vintém']);
  });

  test('a PIN that is confirmed before the app is active again unlocks', async () => {
    const app = await openApp(undefined, { authenticationMethod: 'passcode' });
    app.platform.deviceAuthentication.authenticate = async () => {
      await phone.setAppState('background');
      return 'confirmed';
    };
    await leaveAndReturn(FIVE_MINUTES_MS);
    await waitFor(() => expect(screen.queryByText(GREETING)).toBeNull());

    await phone.setAppState('active');

    expect(screen.getAllByText(AMOUNT)[0]).toBeVisible();
  });

  test('a phone without a PIN refuses a wrong password, then accepts the right one', async () => {
    await openApp(undefined, { authenticationMethod: 'none' });
    await leaveAndReturn(FIVE_MINUTES_MS);

    await fillField('Password', 'wrong-password');
    await pressButton('Unlock');
    await screen.findByText('Wrong password. Check it and try again.');
    await fillField('Password', company.owner.password);
    await pressButton('Unlock');

    expect((await screen.findAllByText(AMOUNT))[0]).toBeVisible();
  });

  test('the user can sign out, and the next sign-in is not locked', async () => {
    await openApp();
    await leaveAndReturn(FIVE_MINUTES_MS);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await fillField('E-mail', company.owner.email);
    await fillField('Password', company.owner.password);
    await pressButton('Sign in');
    const codeInput = await screen.findByLabelText('6-digit code');
    await fireEvent.changeText(codeInput, await getInboxCode(company.owner.email));

    expect((await screen.findAllByText(AMOUNT))[0]).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('the back button does not navigate behind the lock', async () => {
      const app = await openApp('vintem://account');
      await leaveAndReturn(FIVE_MINUTES_MS);

      await phone.pressHardwareBack();
      await unlockWithBiometrics(app);

      expect(await screen.findByRole('heading', { name: 'Account and security' })).toBeVisible();
    });
  }
});
