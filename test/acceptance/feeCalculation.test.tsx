import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { createTestCompany } from '../support/TestCompany';

const { getServer } = setUpAppTests();

test('3. Fee calculation', async () => {
  const company = await createTestCompany(getServer());
  expect(await company.get('feeRules', 'credit-3')).toMatchObject({ rateBp: 399, fixedCents: 0 });
  await renderApp({ user: company.owner });
  await screen.findByText("Today's sales");

  await company.sendSale({ method: 'credit', installments: 3, grossCents: 30_000 });
  await fireEvent.press(await screen.findByText('Credit 3x'));

  expect(await screen.findByText('Fee (3,99%)')).toBeOnTheScreen();
  expect(screen.getByText('− R$ 11,97')).toBeOnTheScreen();
  expect(screen.getByText('R$ 288,03')).toBeOnTheScreen();
  expect(screen.getAllByText('R$ 96,01')).toHaveLength(3);
  expect(await company.verifyLedger()).toEqual([]);
});
