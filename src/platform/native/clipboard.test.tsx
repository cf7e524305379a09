import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => {
  let storedText = '';
  return { getStringAsync: async () => storedText, setStringAsync: async (text: string) => (storedText = text) };
});

test('pastes the copied text', async () => {
  await clipboard.copyText('00020126');

  expect(await clipboard.pasteText()).toBe('00020126');
});
