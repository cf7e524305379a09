import { screen, waitFor } from '@testing-library/react-native';
import type { AlertContent } from '@vintem/domain';

import { writeAlerts } from '../../functions/src/alerts/writeAlerts';
import { runAtomically } from '../../functions/src/core/atomicWrite';
import { STANDARD_FEE_RULES } from '../fakeProvider/feeTable';
import { createTestCompany, type TestCompany } from '../support/TestCompany';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const DEVICE_ALERT_ROW = /Caixa 1 went offline.*Check that/;

const { getServer } = setUpAppTests();

function createAlerts({ id: companyId, unitId, server }: TestCompany, contents: AlertContent[]) {
  return runAtomically(server.context, async (write) => {
    await Promise.all(contents.map((content) => writeAlerts(write, server.context, { companyId, unitId, content })));
  });
}

async function listUnreadRecipientIds(company: TestCompany) {
  return (await company.list('alerts')).filter((alert) => !alert.read).map((alert) => alert.recipientId);
}

test('marks every alert as read, including those that the list has not loaded', async () => {
  const company = await createTestCompany(getServer());
  const content = { kind: 'deviceOffline', deviceId: 'device', deviceLabel: 'Caixa 1' } as const;
  await createAlerts(
    company,
    Array.from({ length: 130 }, () => content),
  );
  await renderApp({ user: company.owner, url: 'vintem://alerts' });
  await pressControl('tab', 'Unread');

  await pressButton('Mark all read');

  await screen.findByText('Alerts marked as read');
  expect(await listUnreadRecipientIds(company)).toEqual([]);
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('opens the subject of an alert and marks it as read', async () => {
  const company = await createTestCompany(getServer());
  const { deviceId, serial } = await company.addDevice();
  await createAlerts(company, [{ kind: 'deviceOffline', deviceId, deviceLabel: 'Caixa 1' }]);
  await renderApp({ user: company.owner, url: 'vintem://alerts' });

  await pressButton(DEVICE_ALERT_ROW);

  expect(await screen.findByText(serial)).toBeOnTheScreen();
  await waitFor(async () => expect(await listUnreadRecipientIds(company)).toEqual([]));
});

test('a fee change leads to the fee table', async () => {
  const company = await createTestCompany(getServer());
  const feeRules = STANDARD_FEE_RULES.map((rule) => (rule.method === 'debit' ? { ...rule, rateBp: 139 } : rule));
  await company.applyEvent({ type: 'merchant.feesChanged', feeRules });
  await renderApp({ user: company.owner, url: 'vintem://alerts' });

  await pressButton(/One fee changed.*Debit/);
  await pressButton('See all fees');

  expect(await screen.findByRole('tab', { name: 'Table' })).toBeSelected();
});

test('an operator reads a device alert that has no link, and the owner keeps it unread', async () => {
  const company = await createTestCompany(getServer());
  const operator = await company.addMember('operator');
  await createAlerts(company, [{ kind: 'deviceOffline', deviceId: 'device', deviceLabel: 'Caixa 1' }]);
  await renderApp({ user: operator, url: 'vintem://alerts' });

  await pressButton('Mark as read: Caixa 1 went offline');

  await waitFor(async () => expect(await listUnreadRecipientIds(company)).toEqual([company.owner.id]));
  expect(screen.queryByRole('button', { name: DEVICE_ALERT_ROW })).toBeNull();
});
