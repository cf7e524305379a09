import { screen } from '@testing-library/react-native';

import { pressButton } from '../app/interactions';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { createTestCompany } from '../support/TestCompany';

const { getServer } = setUpAppTests();

test('11. Empty reports', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: company.owner });

  await pressButton('Reports');

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});
