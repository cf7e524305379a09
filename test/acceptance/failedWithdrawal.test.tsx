import { screen } from '@testing-library/react-native';

import { pressButton, pressButtons } from '../app/interactions';
import { CONFIRM, createFundedCompany } from '../app/payoutActions';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';

const { getServer } = setUpAppTests();

test('6. Failed withdrawal', async () => {
  const company = await createFundedCompany(getServer());
  await getServer().provider.queueBehavior(company.id, 'payout', { payoutStatus: 'failed' });
  await renderApp({ user: company.owner });

  await pressButtons('Withdraw', '4', '0', '00', 'Continue', CONFIRM);

  expect(await screen.findByText('The withdrawal failed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send receipt' })).toBeNull();
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: /Available.*R\$ 100,00/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Withdrawal of R\$ 40,00 failed/ })).toBeOnTheScreen();
  await pressButton(/^Alerts/);
  await screen.findByRole('heading', { name: 'Alerts' });
  expect(await screen.findByText('Withdrawal of R$ 40,00 failed')).toBeOnTheScreen();
  expect(await company.getAvailableCents()).toBe(10_000);
  expect(await company.verifyLedger()).toEqual([]);
});
