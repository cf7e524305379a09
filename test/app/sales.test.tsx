import { randomUUID } from 'node:crypto';
import { fireEvent, getDefaultNormalizer, screen, waitFor } from '@testing-library/react-native';
import { getSaoPauloDate, getSaoPauloDayStart, MAX_UNITS_PER_MEMBER, PIX_CHARGE_LIFETIME_MS } from '@vintem/domain';

import { createTestCompany, type TestCompany } from '../support/TestCompany';
import type { TestUser } from '../support/TestUser';
import { chooseFilter, fillField, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

const ALL_AMOUNTS = ['R$ 42,90', 'R$ 18,50', 'R$ 300,00', 'R$ 4.821,00'];
let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  const { serial: deviceSerial } = await company.addDevice();
  const yesterday = new Date(getSaoPauloDayStart(getSaoPauloDate(new Date())).getTime() - 1).toISOString();
  await company.sendSale({ grossCents: 482_100, occurredAt: yesterday });
  await company.sendSale({ method: 'credit', grossCents: 30_000, deviceSerial, cardLast4: '4821', nsu: '004417' });
  await company.sendSale({ method: 'debit', grossCents: 1_850, unitId: company.unitIds[1] });
  await company.applyEvent({
    type: 'sale.refused',
    providerRef: randomUUID(),
    method: 'debit',
    grossCents: 4_290,
    deviceSerial,
    reason: 'insufficientFunds',
  });
});

afterEach(() => getServer().clock.reset());

function waitForAmounts(expectedAmounts: string[]) {
  return waitFor(() => {
    const labels = screen.queryAllByText(/^R\$ [\d.,]+$/).map((amount) => amount.props['aria-label'].split(', ')[0]);
    expect(labels.sort()).toEqual([...expectedAmounts].sort());
  });
}

async function openSales(user: TestUser = company.owner, expectedAmounts = ALL_AMOUNTS) {
  await renderApp({ user, url: 'vintem://sales' });
  await waitForAmounts(expectedAmounts);
}

async function searchSales(text: string) {
  if (screen.queryByLabelText('Search')) await fireEvent.press(screen.getByLabelText('Search'));
  await fillField('Amount, NSU or last 4 digits', text);
}

test.each([
  ['Method', 'Debit', ['R$ 42,90', 'R$ 18,50'], ['1 approved · R$ 18,50']],
  ['Status', 'Refused', ['R$ 42,90'], []],
  ['Unit', 'Jardins', ['R$ 18,50'], ['1 approved · R$ 18,50']],
  ['Device', /^Caixa 1/, ['R$ 42,90', 'R$ 300,00'], ['1 approved · R$ 300,00']],
  ['Period', 'Today', ['R$ 42,90', 'R$ 18,50', 'R$ 300,00'], ['2 approved · R$ 318,50']],
  ['Period', 'Yesterday', ['R$ 4.821,00'], ['1 approved · R$ 4.821,00']],
])('filters the rows and the day totals by %s: %s', async (filterName, optionName, expectedAmounts, expectedTotals) => {
  await openSales();

  await chooseFilter(filterName, optionName);

  await waitForAmounts(expectedAmounts);
  const totals = screen.queryAllByText(/ approved · /).map((total) => getDefaultNormalizer()(total.props.children));
  expect(totals).toEqual(expectedTotals);
});

test('clears filters that match nothing', async () => {
  await openSales();
  await chooseFilter('Unit', 'Jardins');
  await chooseFilter('Method', 'Credit');

  await fireEvent.press(await screen.findByText('Clear filters'));

  await waitForAmounts(ALL_AMOUNTS);
});

test.each([
  ['R$ 18,5', ['R$ 18,50']],
  [' 4417 ', ['R$ 300,00']],
  ['4821', ['R$ 300,00', 'R$ 4.821,00']],
])('finds "%s"', async (text, expectedAmounts) => {
  await openSales();

  await searchSales(text);

  await waitForAmounts(expectedAmounts);
});

test('says what can be searched when the text is not a number', async () => {
  await openSales();

  await searchSales('bolo');

  expect(await screen.findByText('Search for a number')).toBeOnTheScreen();
  await waitForAmounts([]);
});

test('searches for a member who has the most units allowed', async () => {
  const unitNames = Array.from({ length: MAX_UNITS_PER_MEMBER }, (_, index) => `Loja ${index}`);
  const chain = await createTestCompany(getServer(), { unitNames });
  await chain.sendSale({ grossCents: 482_100 });
  await chain.sendSale({ method: 'debit', grossCents: 1_000, cardLast4: '4821', unitId: chain.unitIds[29] });
  await chain.sendSale({ grossCents: 2_000 });
  await openSales(await chain.addMember('manager', chain.unitIds), ['R$ 4.821,00', 'R$ 10,00', 'R$ 20,00']);

  await searchSales('4821');

  await waitForAmounts(['R$ 4.821,00', 'R$ 10,00']);
});

test('shows a charge as expired on time, before the job runs', async () => {
  const { owner, unitId } = await createTestCompany(getServer());
  await renderApp({ user: owner, url: 'vintem://sales' });
  await screen.findByText('No sales yet');

  getServer().clock.set(new Date(Date.now() - PIX_CHARGE_LIFETIME_MS + 6_000));
  await owner.call('createCharge', { idempotencyKey: randomUUID(), method: 'pix', unitId, amountCents: 5_000 });

  await screen.findByText('Pending');
  await fireEvent.press(await screen.findByText('Expired'));
  expect(await screen.findByText('Charge again')).toBeOnTheScreen();
});

test('charges a refused sale by PIX in the unit of that sale', async () => {
  const shop = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  const { deviceId, serial } = await shop.addDevice({ unitId: shop.unitIds[1] });
  await shop.owner.call('setDeviceBlocked', { deviceId, isBlocked: true });
  const { saleId } = await shop.sendSale({ method: 'debit', deviceSerial: serial });
  await renderApp({ user: shop.owner, url: `vintem://sales/${saleId}` });

  await pressButton('Charge by PIX');

  expect(await screen.findByRole('button', { name: 'Unit: Jardins' })).toBeOnTheScreen();
});

test('opens the registration of the device that a refused sale came from', async () => {
  const shop = await createTestCompany(getServer());
  const { saleId } = await shop.sendSale({ method: 'debit', deviceSerial: 'UNKNOWN1' });
  await renderApp({ user: shop.owner, url: `vintem://sales/${saleId}` });

  await pressButton(/The device is not registered/);

  expect(await screen.findByDisplayValue('UNKNOWN1')).toBeOnTheScreen();
});

test('gives the reason for a refusal', async () => {
  await openSales();

  await fireEvent.press(screen.getByText('Refused'));

  expect(await screen.findByText('The customer had no funds or credit left.')).toBeOnTheScreen();
});

test('keeps its filters while another tab is open', async () => {
  await renderApp({ user: company.owner });
  await fireEvent.press(await screen.findByText('See all'));
  await chooseFilter('Method', 'Credit');

  await pressControl('tab', 'Home');
  await pressControl('tab', 'Sales');

  await waitForAmounts(['R$ 300,00']);
});

test("shows a device's new name, and marks an archived unit", async () => {
  const shop = await createTestCompany(getServer(), { unitNames: ['Centro', 'Quiosque'] });
  const unitId = shop.unitIds[1];
  const { deviceId, serial } = await shop.addDevice({ unitId });
  const { saleId } = await shop.sendSale({ method: 'debit', deviceSerial: serial });
  await shop.owner.call('updateDevice', { deviceId, label: 'Reserva', unitId: shop.unitId });
  await shop.owner.call('setUnitArchived', { unitId, isArchived: true });

  await renderApp({ user: shop.owner, url: `vintem://sales/${saleId}` });

  expect(await screen.findByText('Reserva · Quiosque (archived)')).toBeOnTheScreen();
});

test('names the holiday that moved an installment', async () => {
  const shop = await createTestCompany(getServer());
  const { saleId } = await shop.sendSale({ method: 'debit', occurredAt: '2026-02-13T15:00:00.000Z' });

  await renderApp({ user: shop.owner, url: `vintem://sales/${saleId}` });

  expect(await screen.findByText(/Carnival/)).toBeOnTheScreen();
});
