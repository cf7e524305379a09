import { screen, waitFor } from '@testing-library/react-native';

import { getInboxCode } from '../support/inbox';
import { createTestCompany } from '../support/TestCompany';
import { fillField, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

async function renderManagerOnDevices() {
  const company = await createTestCompany(getServer());
  await company.addDevice({ label: 'Caixa 1' });
  await company.fund(123_456);
  const manager = await company.addMember('manager');
  await renderApp({ user: manager, url: 'vintem://devices' });
  await screen.findByText('Caixa 1');
  await screen.findAllByText('Available', { includeHiddenElements: true });
  return { company, manager };
}

test("a demoted member's open app leaves the screen and drops the finances", async () => {
  const { company, manager } = await renderManagerOnDevices();

  await company.owner.call('updateMember', { userId: manager.id, role: 'operator', unitIds: company.unitIds });

  expect(await screen.findByRole('tab', { name: 'Alerts' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Statement' })).toBeNull();
  expect(screen.queryByText('Add device', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText('Available', { includeHiddenElements: true })).toBeNull();
});

test("a removed member's open app leaves the company", async () => {
  const { company, manager } = await renderManagerOnDevices();

  await company.owner.call('removeMember', { userId: manager.id });

  expect(await screen.findByText("What is your business's CNPJ or CPF?")).toBeOnTheScreen();
  expect(screen.queryByText(/Caixa 1|Padaria Aurora|Available/, { includeHiddenElements: true })).toBeNull();
});

test('grants ownership only after the e-mail code', async () => {
  const company = await createTestCompany(getServer());
  const manager = await company.addMember('manager');
  await renderApp({ user: company.owner, url: 'vintem://members' });
  await pressButton(/Bruno Alves/);
  await pressControl('radio', /^Owner/);
  await pressButton('Save access');
  await screen.findByLabelText('6-digit code');
  expect((await company.get('members', manager.id)).role).toBe('manager');

  await fillField('6-digit code', await getInboxCode(company.owner.email));

  await waitFor(() => expect(screen.getByRole('button', { name: /Bruno Alves/ })).toHaveTextContent(/Owner/));
});

test('an owner who steps down returns to Home as an operator', async () => {
  const company = await createTestCompany(getServer());
  await company.addMember('owner');
  await renderApp({ user: company.owner, url: `vintem://members/${company.owner.id}` });

  await pressControl('radio', /^Operator/);
  await screen.findByText(/you lose owner access/);
  await pressButton('Save access');

  expect(await screen.findByRole('tab', { name: 'Alerts' })).toBeOnTheScreen();
});
