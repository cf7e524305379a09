import { screen } from '@testing-library/react-native';

import { pressButtons } from '../app/interactions';
import { createFundedCompany } from '../app/payoutActions';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';

const { getServer } = setUpAppTests();

test('10. Offline mode', async () => {
  const company = await createFundedCompany(getServer());
  const app = await renderApp({ user: company.owner });
  await screen.findByRole('button', { name: /Available.*R\$ 100,00/ });

  await app.setOnline(false);
  await pressButtons('Withdraw', '4', '0', '00');

  expect(screen.getByRole('button', { name: 'You are offline' })).toBeDisabled();
  expect(screen.getByText('Available: R$ 100,00')).toBeOnTheScreen();
  await app.setOnline(true);
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeEnabled();
});
