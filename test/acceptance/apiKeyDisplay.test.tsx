import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../app/interactions';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { createTestPlatform } from '../app/testPlatform';
import { createTestCompany } from '../support/TestCompany';

const FULL_KEY = /vtm_[0-9a-f]{64}/;

const { getServer } = setUpAppTests();

test('12. API key display: the full key is shown once, and later the list shows only its prefix', async () => {
  const company = await createTestCompany(getServer());
  const platform = createTestPlatform();
  const encrypt = jest.spyOn(platform.cipher, 'encrypt');
  const app = await renderApp({ user: company.owner, url: 'vintem://api-keys', platform });

  await pressButton('Create key');
  await fillField('Name', 'Loja virtual');
  await pressButton('Create key');
  const keyText = await screen.findByText(FULL_KEY);
  await pressButton('Copy key');
  await screen.findByText('Copied');
  const key = platform.state.clipboardText;
  const prefix = key.slice(0, 12);
  expect(keyText).toHaveTextContent(key);
  await pressButton('Done');

  expect(await screen.findByText(`${prefix}… · Never used`)).toBeOnTheScreen();
  expect(screen.queryByText(FULL_KEY, { includeHiddenElements: true })).toBeNull();

  await app.restart({ url: 'vintem://api-keys' });

  expect(await screen.findByText(`${prefix}… · Never used`)).toBeOnTheScreen();
  const storedText = JSON.stringify([
    encrypt.mock.calls,
    jest.mocked(AsyncStorage.setItem).mock.calls,
    [...platform.records.secureValues],
  ]);
  expect(storedText).toContain(prefix);
  expect(storedText).not.toMatch(FULL_KEY);
});
