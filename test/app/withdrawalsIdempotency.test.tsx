import { act, screen } from '@testing-library/react-native';

import { pressButton, pressButtons } from './interactions';
import { CONFIRM, createFundedCompany, interceptRequest, listSentCents } from './payoutActions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

const RECOVERED = /the request you had already sent/;
const WITHDRAW_40 = ['4', '0', '00', 'Continue', CONFIRM];

async function openWithdraw() {
  const company = await createFundedCompany(getServer());
  return { company, app: await renderApp({ user: company.owner, url: 'vintem://withdraw' }) };
}

async function withdrawWithoutReply() {
  const interception = interceptRequest('requestWithdrawal');
  await pressButtons(...WITHDRAW_40);
  await screen.findByText('No answer yet');
  return interception;
}

test('a double tap asks for biometrics once and pays once', async () => {
  const { company, app } = await openWithdraw();
  await pressButtons('4', '0', '00', 'Continue');
  const button = await screen.findByRole('button', { name: CONFIRM });

  // fireEvent renders after each press, which would disable the button before the second.
  await act(async () => {
    button.props.onClick();
    button.props.onClick();
  });

  await screen.findByText('Withdrawal sent');
  expect(app.platform.records.authenticationPrompts).toEqual(['Confirm the withdrawal of R$ 40,00']);
  expect(await listSentCents(company)).toEqual([4_000]);
});

test('a later identical withdrawal is paid too', async () => {
  const { company } = await openWithdraw();
  await pressButtons(...WITHDRAW_40);
  await screen.findByText('Withdrawal sent');

  await pressButtons('Close', 'Withdraw', ...WITHDRAW_40);

  await screen.findByText('Withdrawal sent');
  expect(screen.queryByText(RECOVERED)).toBeNull();
  expect(await listSentCents(company)).toEqual([4_000, 4_000]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('a lost reply ends in the real result, with no further tap', async () => {
  const { company } = await openWithdraw();
  const deliverRequest = await withdrawWithoutReply();

  await deliverRequest();

  expect(await screen.findByText('Withdrawal sent')).toBeOnTheScreen();
  expect(screen.getByText(RECOVERED)).toBeOnTheScreen();
  expect(await listSentCents(company)).toEqual([4_000]);
});

test('a retry pays once when the first request arrives after it', async () => {
  const { company } = await openWithdraw();
  const deliverRequest = await withdrawWithoutReply();

  await pressButton(CONFIRM);
  await screen.findByText('Withdrawal sent');
  await deliverRequest();

  expect(await listSentCents(company)).toEqual([4_000]);
  expect(await company.getAvailableCents()).toBe(6_000);
});

test('an edited amount pays once when the first request arrives after it', async () => {
  const { company } = await openWithdraw();
  const deliverRequest = await withdrawWithoutReply();

  await pressButtons('Close', 'Delete', 'Continue', CONFIRM);
  await screen.findByText('Withdrawal sent');

  expect(await deliverRequest()).toMatchObject({ error: { details: { code: 'idempotencyConflict' } } });
  expect(await listSentCents(company)).toEqual([400]);
});

test('an edited amount is not paid when the first request arrives during the biometric prompt', async () => {
  const { company, app } = await openWithdraw();
  const deliverRequest = await withdrawWithoutReply();
  jest.spyOn(app.platform.deviceAuthentication, 'authenticate').mockImplementation(async () => {
    await deliverRequest();
    return 'confirmed';
  });

  await pressButtons('Close', 'Delete', 'Continue', CONFIRM);

  await screen.findByText('Withdrawal sent');
  expect(screen.getByText(RECOVERED)).toBeOnTheScreen();
  expect(screen.getByLabelText('R$ 40,00')).toBeOnTheScreen();
  expect(await listSentCents(company)).toEqual([4_000]);
});

test('the app closed after sending shows the result when reopened, and only that time', async () => {
  const { company, app } = await openWithdraw();
  const deliverRequest = await withdrawWithoutReply();
  await app.stop();
  await deliverRequest();

  await app.restart();

  expect(await screen.findByText('Withdrawal sent')).toBeOnTheScreen();
  await pressButtons('Close', 'Withdraw');
  expect(await screen.findByText('Available: R$ 60,00')).toBeOnTheScreen();
  expect(await listSentCents(company)).toEqual([4_000]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('a restart sends nothing, and the next attempt reuses the key', async () => {
  const { company, app } = await openWithdraw();
  const deliverRequest = await withdrawWithoutReply();

  await app.restart();
  await pressButton('Withdraw');
  await screen.findByText('Available: R$ 100,00');
  expect(await listSentCents(company)).toEqual([]);
  await pressButtons(...WITHDRAW_40);
  await screen.findByText('Withdrawal sent');
  await deliverRequest();

  expect(await listSentCents(company)).toEqual([4_000]);
});

test('nothing is sent when the key cannot be stored', async () => {
  const { company, app } = await openWithdraw();
  await pressButtons('4', '0', '00', 'Continue');
  jest.spyOn(app.platform.secureStorage, 'setItem').mockRejectedValueOnce(new Error('The keychain is unavailable'));

  await pressButton(CONFIRM);

  await screen.findByText(/Something went wrong/);
  expect(await listSentCents(company)).toEqual([]);
});
