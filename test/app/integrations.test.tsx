import { screen } from '@testing-library/react-native';

import { getLocalUrl } from '../../dev/stack/settings';
import { createTestCompany } from '../support/TestCompany';
import { fillField, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

test('asks before leaving a webhook secret uncopied, and never shows it again', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: company.owner, url: 'vintem://webhooks' });
  await pressButton('Add webhook');
  await fillField('Address (URL)', ` ${getLocalUrl('webhookReceiver')}/loja `);
  await pressButton('Add');

  await pressButton('Done');
  await pressButton('Go back and copy');
  expect(screen.getByText(/^whsec_/)).toBeOnTheScreen();
  await pressButton('Close');
  await pressButton('Leave without copying');

  expect(await screen.findByText('Send a test event to see whether your system answers.')).toBeOnTheScreen();
  expect(screen.queryByText(/^whsec_/, { includeHiddenElements: true })).toBeNull();
});

test('a suspended company revokes a key but creates none', async () => {
  const company = await createTestCompany(getServer());
  await company.owner.call('createApiKey', { name: 'ERP', scopes: ['read'], unitIds: null });
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Documentos em análise' });
  await renderApp({ user: company.owner, url: 'vintem://api-keys' });

  await pressButton(/ERP/);
  await pressButton('Revoke key');
  await pressButton('Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create key' })).toBeNull();
});
