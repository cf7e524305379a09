import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/platform/types';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
  pasteText: () => getStringAsync(),
};
