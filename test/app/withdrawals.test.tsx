import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { UNKNOWN_PIX_KEY } from '../fakeProvider/FakeMerchant';
import { buildBill } from '../support/buildBill';
import { getInboxCode } from '../support/inbox';
import { createTestCompany } from '../support/TestCompany';
import { chooseFilter, fillField, pressButton, pressButtons, pressControl } from './interactions';
import { CONFIRM, createFundedCompany, listSentCents } from './payoutActions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';
import { createTestPlatform } from './testPlatform';

const { getServer } = setUpAppTests();

const url = 'vintem://withdraw';

async function enterPixKey(text: string) {
  await pressButton('Change');
  await fillField('PIX key', text);
  await pressButton('Use this key');
}

test('the result follows the withdrawal until it is paid, then gives a receipt and the history', async () => {
  const company = await createFundedCompany(getServer());
  const { provider } = getServer();
  await provider.queueBehavior(company.id, 'payout', { payoutStatus: 'processing' });
  const app = await renderApp({ user: company.owner, url });
  await pressButtons('Withdraw all', 'Continue', CONFIRM);
  await screen.findByText('Withdrawal in progress');
  expect(screen.queryByRole('button', { name: 'Send receipt' })).toBeNull();
  const [{ id }] = await company.list('withdrawals');

  await company.applyEvent(
    await provider.finishPayout(company.id, { kind: 'withdrawal', payoutId: id, status: 'paid' }),
  );

  await pressButtons('Send receipt', 'Send as text');
  await pressButton('See withdrawal history');
  expect(await screen.findByRole('button', { name: /Padaria Aurora Ltda.*R\$ 100,00/ })).toBeOnTheScreen();
  const { transactionId } = await company.get('withdrawals', id);
  await waitFor(() => expect(app.platform.records.sharedTexts).toEqual([expect.stringContaining(`${transactionId}`)]));
  expect(await company.verifyLedger()).toEqual([]);
});

test('the first withdrawal to another key needs the mailed code', async () => {
  const company = await createFundedCompany(getServer());
  await renderApp({ user: company.owner, url });
  await enterPixKey(' Cobranca@Moinho.example ');
  await screen.findByText('Moinho Sul Ltda');
  await pressButtons('4', '0', '00', 'Continue', CONFIRM);
  const codeInput = await screen.findByLabelText('6-digit code');
  expect(await listSentCents(company)).toEqual([]);

  await fireEvent.changeText(codeInput, await getInboxCode(company.owner.email));

  await screen.findByText('Withdrawal sent');
  expect((await getServer().provider.getState(company.id)).payouts).toMatchObject([
    { order: { amountCents: 4_000, pixKey: { value: 'cobranca@moinho.example' } } },
  ]);
});

test('a canceled biometric prompt sends nothing and can be repeated', async () => {
  const company = await createFundedCompany(getServer());
  const platform = createTestPlatform({ authenticationResult: 'canceled' });
  await renderApp({ user: company.owner, url, platform });

  await pressButtons('4', '0', '00', 'Continue', CONFIRM, CONFIRM);

  await waitFor(() => expect(platform.records.authenticationPrompts).toHaveLength(2));
  expect(await company.list('withdrawals')).toEqual([]);
});

test('an owner withdraws from the unit that they choose', async () => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  await company.fund(10_000);
  await company.fund(3_000, company.unitIds[1]);
  await renderApp({ user: company.owner, url });
  await screen.findByText('Available: R$ 130,00');

  await pressButton('From: All units');
  await pressControl('radio', /^Jardins/);
  await pressButtons('Withdraw all', 'Continue', CONFIRM);

  await screen.findByText('Withdrawal sent');
  expect(await company.list('withdrawals')).toMatchObject([{ unitId: company.unitIds[1], amountCents: 3_000 }]);
  expect(await company.verifyLedger()).toEqual([]);
});

describe('a refusal names its cause', () => {
  test('an amount under the minimum', async () => {
    await renderApp({ user: (await createTestCompany(getServer())).owner, url });

    await pressButtons('9', '9', 'Continue');

    expect(await screen.findByText('The minimum withdrawal is R$ 1,00.')).toBeOnTheScreen();
  });

  test('an unknown key', async () => {
    await renderApp({ user: (await createTestCompany(getServer())).owner, url });

    await enterPixKey(UNKNOWN_PIX_KEY.value);

    expect(await screen.findByText(/We couldn't find this PIX key/)).toBeOnTheScreen();
  });

  test('a sixth withdrawal in a day', async () => {
    const company = await createFundedCompany(getServer());
    for (let count = 0; count < 5; count += 1) {
      const request = { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 100, pixKey: null };
      await company.owner.call('requestWithdrawal', request);
    }
    await renderApp({ user: company.owner, url });

    await pressButtons('1', '00', 'Continue');

    expect(await screen.findByText(/has made today's 5 withdrawals/)).toBeOnTheScreen();
  });
});

test('a suspended company sees the reason in place of the button', async () => {
  const company = await createTestCompany(getServer());
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Documents under review' });
  await renderApp({ user: company.owner, url });

  await screen.findByText('Company key');

  expect(screen.getByText('Documents under review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test.each(['withdrawals', 'bills'])('the history of %s filters by status, period and unit', async (path) => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  await company.fund(10_000);
  const request = { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 4_000 };
  if (path === 'bills') await company.owner.call('payBill', { ...request, line: buildBill().line });
  else await company.owner.call('requestWithdrawal', { ...request, pixKey: null });
  await renderApp({ user: company.owner, url: `vintem://${path}` });
  if (path === 'bills') await pressControl('tab', 'History');

  await chooseFilter('Status', 'Paid');
  await chooseFilter('Period', 'Last 7 days');
  await screen.findByRole('button', { name: /R\$ 40,00/ });
  await chooseFilter('Unit', 'Jardins');
  await screen.findByText('Nothing matches these filters');
  await pressButton('Clear filters');

  expect(await screen.findByRole('button', { name: /R\$ 40,00/ })).toBeOnTheScreen();
});

test('a refund that failed can be sent again', async () => {
  const company = await createTestCompany(getServer());
  const { saleId } = await company.sendSale();
  await getServer().provider.queueBehavior(company.id, 'payout', { payoutStatus: 'failed' });
  await renderApp({ user: company.owner, url: `vintem://sales/${saleId}` });

  async function refundSale() {
    await pressButton('More options');
    await pressButton(/Refund sale/);
    await pressButton(CONFIRM);
  }
  await refundSale();
  await screen.findByText('The refund failed');
  await pressButton('See sale');
  await refundSale();

  await screen.findByRole('button', { name: 'Send receipt' });
  expect((await company.list('saleRefunds')).map(({ status }) => status).sort()).toEqual(['failed', 'paid']);
  expect(await company.get('sales', saleId)).toMatchObject({ status: 'refunded' });
  expect(await company.verifyLedger()).toEqual([]);
});
