import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { PIX_CHARGE_LIFETIME_MS } from '@vintem/domain';

import { createTestCompany, type TestCompany } from '../support/TestCompany';
import { fillField, pressButtons, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();
const NEW_CHARGE_URL = 'vintem://charges/new';

afterEach(() => jest.restoreAllMocks());

async function createPixCharge(company: TestCompany) {
  const request = { method: 'pix', idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 5000 } as const;
  return company.get('sales', (await company.owner.call('createCharge', request)).saleId);
}

/** The next request to `callable` reaches the server, and its reply is lost. */
function loseNextReply(callable: string) {
  const realFetch = globalThis.fetch;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await realFetch(url, options);
    if (!String(url).endsWith(`/${callable}`)) return response;
    spy.mockRestore();
    throw new TypeError('Network request failed');
  });
}

test('drops the fee preview as soon as the amount changes', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: company.owner, url: NEW_CHARGE_URL });
  await pressButtons('5', '0', '00');
  await screen.findByText('R$ 49,50');

  await pressButtons('0');

  await screen.findByLabelText('R$ 500,00');
  expect(screen.queryByText('R$ 49,50')).toBeNull();
  expect(await screen.findByText('R$ 495,05')).toBeOnTheScreen();
});

test('shows an operator no fee preview', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: await company.addMember('operator'), url: NEW_CHARGE_URL });

  await pressButtons('5', '0', '00');

  await screen.findByLabelText('R$ 50,00');
  expect(screen.queryByText(/fee/i)).toBeNull();
});

test('creates one charge when the reply is lost and the seller retries', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: company.owner, url: NEW_CHARGE_URL });
  loseNextReply('createCharge');
  await pressButtons('5', '0', '00', 'Generate PIX');
  await screen.findByRole('alert');

  await pressButtons('Generate PIX');

  await screen.findByRole('img', { name: 'PIX QR code' });
  expect(await company.list('sales')).toHaveLength(1);
});

test('keeps the payer when going back a step, and asks before discarding it', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: company.owner, url: NEW_CHARGE_URL });
  await pressControl('tab', 'Slip');
  await pressButtons('5', '0', '00', 'Continue');
  await fillField('Name or legal name', 'Marta Reis');

  await pressButtons('Back');
  await screen.findByText('How much do you want to charge?');
  await pressButtons('Back', 'Keep editing', 'Continue');

  expect(await screen.findByLabelText('Name or legal name')).toHaveDisplayValue('Marta Reis');
});

test('confirms the late payment of an expired charge with one haptic pulse', async () => {
  const server = getServer();
  const company = await createTestCompany(server);
  server.clock.advance(-PIX_CHARGE_LIFETIME_MS);
  const { id, providerRef } = await createPixCharge(company);
  server.clock.reset();
  const { platform } = await renderApp({ user: company.owner, url: `vintem://charges/${id}` });
  await screen.findByText('Charge expired');

  await company.applyEvent({ type: 'charge.paid', providerRef, paidCents: 5000 });

  await screen.findByText('PIX received');
  await waitFor(() => expect(platform.records.hapticFeedbacks).toEqual(['success']));
});

test('copies the PIX code', async () => {
  const company = await createTestCompany(getServer());
  const { id, charge } = await createPixCharge(company);
  const { platform } = await renderApp({ user: company.owner, url: `vintem://charges/${id}` });

  await pressButtons('Copy PIX copy-and-paste code');

  await screen.findByText('Copied');
  expect(platform.state.clipboardText).toBe(charge?.code);
});

test('leaves for Home once the seller discards a typed description', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: company.owner, url: NEW_CHARGE_URL });
  await fillField('Description (optional)', 'Bolo');

  await pressButtons('Back', 'Discard');

  await waitFor(() => expect(screen.queryByText('How much do you want to charge?')).toBeNull());
  expect(await screen.findByText("Today's sales")).toBeOnTheScreen();
});
