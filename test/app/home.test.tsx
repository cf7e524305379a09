import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getSaoPauloDate, getSaoPauloDayStart } from '@vintem/domain';

import { STORED_COPIES_KEY } from '@/services/live/storedCopies';

import { createTestCompany } from '../support/TestCompany';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

afterEach(() => {
  jest.useRealTimers();
});

/** Only the date is replaced: Firestore and the midnight timer keep running on real timers. */
function freezeDate(nowMs: number) {
  jest.useFakeTimers({
    now: nowMs,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

/** Yesterday's two sales total R$ 70,00. */
async function openHomeBeforeMidnight() {
  const midnightMs = getSaoPauloDayStart(getSaoPauloDate(new Date())).getTime();
  const company = await createTestCompany(getServer());
  const occurredAt = new Date(midnightMs - 1_800_000).toISOString();
  await company.sendSale({ grossCents: 3_000, occurredAt });
  await company.sendSale({ grossCents: 4_000, occurredAt });

  freezeDate(midnightMs - 500);
  const app = await renderApp({ user: company.owner });
  await screen.findByText('R$ 70,00');
  await screen.findByText('Live');
  return { app, passMidnight: () => jest.setSystemTime(midnightMs) };
}

test('starts a new day at São Paulo midnight', async () => {
  const { passMidnight } = await openHomeBeforeMidnight();

  passMidnight();

  await waitFor(() => expect(screen.queryByText('R$ 70,00')).toBeNull());
  expect(await screen.findByText("Today's sales")).toBeOnTheScreen();
  expect(screen.getAllByText(/^yesterday at 23:30/)).toHaveLength(2);
});

test('shows the stored day under its own date when midnight passes offline', async () => {
  const { app, passMidnight } = await openHomeBeforeMidnight();
  await app.setOnline(false);

  passMidnight();

  expect(await screen.findByText(/^Sales on /)).toBeOnTheScreen();
  expect(screen.getByText('R$ 70,00')).toBeOnTheScreen();
  expect(screen.queryByText("Today's sales")).toBeNull();
  expect(screen.queryByText('Live')).toBeNull();

  await app.setOnline(true);

  expect(await screen.findByText("Today's sales")).toBeOnTheScreen();
  expect(screen.queryByText('R$ 70,00')).toBeNull();
});

test('shows the stored day under its own date when the app starts offline the next day', async () => {
  const { app, passMidnight } = await openHomeBeforeMidnight();
  await waitFor(async () => {
    const storedText = await app.platform.cipher.decrypt((await AsyncStorage.getItem(STORED_COPIES_KEY)) ?? '');
    expect(storedText).toContain('salesSummaries');
    expect(storedText).toContain('ledgerSummaries');
  });
  await app.setOnline(false);
  await app.stop();
  passMidnight();

  await app.restart();

  expect(await screen.findByText(/^Sales on /)).toBeOnTheScreen();
  expect(screen.getByText('R$ 70,00')).toBeOnTheScreen();
});

test('follows the selected unit', async () => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  await company.sendSale({ grossCents: 1_000 });
  await company.sendSale({ grossCents: 2_000, unitId: company.unitIds[1] });
  await company.sendSale({ grossCents: 4_000, unitId: company.unitIds[1] });
  await renderApp({ user: company.owner });
  await screen.findByText('R$ 70,00');

  await fireEvent.press(screen.getByText('All units'));
  await pressControl('radio', 'Jardins');
  expect(await screen.findByText('R$ 60,00')).toBeOnTheScreen();
});

test('hides every amount', async () => {
  const company = await createTestCompany(getServer());
  await company.sendSale({ grossCents: 3_000 });
  await company.sendSale({ grossCents: 4_000 });
  await renderApp({ user: company.owner });
  await screen.findByText('R$ 70,00');

  await pressButton('Hide amounts');

  expect(screen.queryAllByText(/\d,\d\d/)).toEqual([]);
  expect(screen.queryAllByLabelText(/\d,\d\d/)).toEqual([]);
});

test("remembers an operator's device after a restart, also in the sales list", async () => {
  const company = await createTestCompany(getServer());
  const { serial } = await company.addDevice({ label: 'Balcão' });
  await company.sendSale({ method: 'debit', grossCents: 1_000, deviceSerial: serial });
  await company.sendSale({ method: 'credit', grossCents: 2_000, deviceSerial: serial });
  await company.sendSale({ grossCents: 4_000 });
  const app = await renderApp({ user: await company.addMember('operator') });
  await screen.findByText('R$ 70,00');

  await fireEvent.press(screen.getByLabelText('Device'));
  await pressControl('radio', /^Balcão/);
  expect(await screen.findByText('R$ 30,00')).toBeOnTheScreen();
  await app.restart({ url: 'vintem://sales' });

  expect(await screen.findByText('2 approved · R$ 30,00')).toBeOnTheScreen();
});

test('explains a negative balance, and opens the alert about its cause', async () => {
  const company = await createTestCompany(getServer());
  const { providerRef } = await company.fund(10_000);
  await company.owner.call('requestWithdrawal', {
    idempotencyKey: randomUUID(),
    unitId: company.unitId,
    amountCents: 4_000,
    pixKey: null,
    actionCode: null,
  });
  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: randomUUID() });
  await renderApp({ user: company.owner });

  expect(await screen.findByText('− R$ 40,00')).toBeOnTheScreen();
  expect(screen.getByText(/The next settlements cover the missing R\$ 40,00/)).toBeOnTheScreen();
  await fireEvent.press(await screen.findByLabelText(/(chargeback|dispute).*100,00|100,00.*(chargeback|dispute)/i));

  expect(await screen.findByText(/Taken from your balance: R\$ 100,00/)).toBeOnTheScreen();
});
