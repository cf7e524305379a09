import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/store/preferences';

import { createTestCompany } from '../support/TestCompany';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();
const RECEIVABLES_URL = 'vintem://receivables';

test("shows a manager the total, the day and the list of their unit's receivables only", async () => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  await company.sendSale({ method: 'credit', installments: 3, grossCents: 30_000 });
  await company.sendSale({ grossCents: 5000, unitId: company.unitIds[1] });
  await renderApp({ user: await company.addMember('manager'), url: RECEIVABLES_URL });

  await screen.findByRole('button', { name: /Credit · 1\sof\s3/ });
  expect(screen.getByLabelText('R$ 288,03')).toBeOnTheScreen();
  expect(screen.getByLabelText('R$ 3,99')).toBeOnTheScreen();

  await pressButton('View as a list');

  await screen.findByRole('button', { name: /Credit · 3\sof\s3/ });
  expect(screen.getAllByText('D+1')).toHaveLength(3);
});

test("lists a manager's settled receivables, without another unit's", async () => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  await company.fund(12_300);
  await company.fund(45_600, company.unitIds[1]);
  await renderApp({ user: await company.addMember('manager'), url: RECEIVABLES_URL });

  await pressButton('View as a list');
  await pressControl('tab', 'Settled');

  expect(await screen.findByRole('button', { name: /Transfer/ })).toHaveTextContent(/123,00/);
});

test('hides every amount in privacy mode, calendar captions included', async () => {
  const company = await createTestCompany(getServer());
  await company.sendSale({ grossCents: 77_700 });
  usePreferencesStore.setState({ areAmountsHidden: true });
  await renderApp({ user: company.owner, url: RECEIVABLES_URL });

  await screen.findByText('D+1');

  expect(screen.getByText('•••')).toBeOnTheScreen();
  expect(screen.queryAllByText(/777|769|7,69/)).toHaveLength(0);
});
