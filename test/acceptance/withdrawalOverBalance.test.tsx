import { screen } from '@testing-library/react-native';

import { pressButtons } from '../app/interactions';
import { createFundedCompany } from '../app/payoutActions';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';

const { getServer } = setUpAppTests();

test('5. Withdrawal over balance', async () => {
  const company = await createFundedCompany(getServer());
  await renderApp({ user: company.owner });
  await pressButtons('Withdraw');
  await screen.findByText('Available: R$ 100,00');

  await pressButtons('1', '5', '0', '00', 'Continue');

  expect(await screen.findByText('Amount exceeds available balance')).toBeOnTheScreen();
  expect(await company.list('withdrawals')).toEqual([]);
  expect(await company.getAvailableCents()).toBe(10_000);
  expect(await company.verifyLedger()).toEqual([]);
});
