import type { Network, Platform, SecureStorage } from '@/platform/types';

import { createBrowserDocumentPicker, createBrowserImages, createBrowserSharing } from './browserFiles';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createPreviewCamera } from './previewCamera';
import { getAuthenticationMethod, getAuthenticationResult } from './previewControls';
import { createWebCryptoCipher } from './webCryptoCipher';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

const network: Network = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

/** Fake adapters for the browser preview. `previewControls.ts` lists how to control them. */
export function createPreviewPlatform(): Platform {
  const fileSystem = createMemoryFileSystem();

  return {
    secureStorage,
    cipher: createWebCryptoCipher(secureStorage),
    random: { createUuid: () => crypto.randomUUID() },
    deviceAuthentication: {
      getMethod: async () => getAuthenticationMethod(),
      authenticate: async () => getAuthenticationResult(),
    },
    network,
    localization: { getLanguage: () => (navigator.language.startsWith('en') ? 'en' : 'pt-BR') },
    clipboard: {
      copyText: (text) => navigator.clipboard.writeText(text),
      pasteText: () => navigator.clipboard.readText().catch(() => ''),
    },
    haptics: { playFeedback: () => {} },
    sharing: createBrowserSharing(fileSystem),
    files: fileSystem.files,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    images: createBrowserImages(fileSystem),
    camera: createPreviewCamera(fileSystem),
    screenPrivacy: { enable: async () => {} },
    splashScreen: { hide: () => {} },
  };
}
