import { screen, userEvent } from '@testing-library/react-native';

import { createTestCompany } from '../support/TestCompany';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

const ERROR_TITLE = 'This screen did not open';

beforeAll(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

/** A sale with an unknown status makes every screen that shows it throw while rendering. */
async function createCorruptSale() {
  const company = await createTestCompany(getServer());
  const { saleId } = await company.sendSale({ grossCents: 4_290 });
  const saleReference = getServer().context.firestore.doc(`companies/${company.id}/sales/${saleId}`);
  await saleReference.update({ status: 'unknown' });
  return { owner: company.owner, saleId, repairSale: () => saleReference.update({ status: 'approved' }) };
}

test('a failing tab leaves the other tabs working', async () => {
  const { owner } = await createCorruptSale();
  await renderApp({ user: owner, url: 'vintem://sales' });
  await screen.findByText(ERROR_TITLE);

  await userEvent.press(screen.getByRole('tab', { name: 'More' }));

  expect(await screen.findByRole('button', { name: /Settings/ })).toBeOnTheScreen();
});

test('a failing screen can be left by its back button', async () => {
  const { owner, saleId } = await createCorruptSale();
  await renderApp({ user: owner, url: `vintem://sales/${saleId}` });
  await screen.findByText(ERROR_TITLE);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a retry opens the screen once its data is repaired', async () => {
  const { owner, saleId, repairSale } = await createCorruptSale();
  await renderApp({ user: owner, url: `vintem://sales/${saleId}` });
  await screen.findByText(ERROR_TITLE);
  await repairSale();

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect((await screen.findAllByText('R$ 42,90'))[0]).toBeOnTheScreen();
});
