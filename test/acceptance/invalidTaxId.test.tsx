import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../app/interactions';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { createTestUser } from '../support/TestUser';

const { getServer } = setUpAppTests();

test('2. Invalid tax ID', async () => {
  await renderApp({ user: await createTestUser(getServer()) });

  await fillField('CNPJ or CPF', '12.ABC.345/01DE-36');
  await fireEvent(screen.getByLabelText('CNPJ or CPF'), 'submitEditing');

  expect(await screen.findByText('Invalid CNPJ')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();

  await fillField('CNPJ or CPF', '12abc34501de35');
  await screen.findByRole('button', { name: 'Continue', disabled: false });
  await pressButton('Continue');
  expect(await screen.findByLabelText('Step 2 of 4')).toBeOnTheScreen();
});
