import { screen } from '@testing-library/react-native';

import { createTestCompany } from '../support/TestCompany';
import { chooseFilter, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

async function renderAuditLog() {
  const company = await createTestCompany(getServer());
  const { deviceId } = await company.addDevice({ label: 'Caixa 1' });
  const manager = await company.addMember('manager');
  await manager.call('setDeviceBlocked', { deviceId, isBlocked: true });
  await company.owner.call('removeMember', { userId: manager.id });
  await renderApp({ user: company.owner, url: 'vintem://audit-log' });
  await screen.findByText('Ana Souza removed Bruno Alves from the team');
}

test('filters by a person who has left the team', async () => {
  await renderAuditLog();

  await chooseFilter('Person', 'Bruno Alves');

  expect(await screen.findByText('Bruno Alves blocked the device Caixa 1')).toBeOnTheScreen();
  expect(screen.queryByText('Ana Souza')).toBeNull();
});

test('filters by action, then offers to clear filters that match nothing', async () => {
  await renderAuditLog();

  await chooseFilter('Action', 'Devices');
  expect(await screen.findByText('Ana Souza added the device Caixa 1')).toBeOnTheScreen();
  expect(screen.queryByText(/from the team/)).toBeNull();
  await chooseFilter('Person', 'Payment service');
  await pressButton('Clear filters');

  expect(await screen.findByText('Ana Souza removed Bruno Alves from the team')).toBeOnTheScreen();
});
