import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App, type AppProps } from '@/App';
import { storeLastActiveTime } from '@/services/core/sessionLock';

import { createEmulatorBackend } from './app/createEmulatorBackend';
import { createPreviewPlatform } from './app/platform/createPreviewPlatform';

const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1';
/** A browser test stores a custom token under this localStorage key to start signed in. */
const CUSTOM_TOKEN_KEY = 'preview.customToken';

async function createPreviewProps(): Promise<AppProps> {
  const backend = createEmulatorBackend(EMULATOR_HOST, browserLocalPersistence);
  const platform = createPreviewPlatform();
  const customToken = localStorage.getItem(CUSTOM_TOKEN_KEY);
  localStorage.removeItem(CUSTOM_TOKEN_KEY);
  if (customToken !== null) {
    await signInWithCustomToken(backend.auth, customToken);
    await storeLastActiveTime(platform.secureStorage);
  }
  return { platform, backend };
}

// The native adapters throw on import in a browser. Metro serves a dynamic import only from inside this project root.
async function loadPhoneProps(): Promise<AppProps> {
  const { createPhoneProps } = await import('./app/createPhoneProps');
  return createPhoneProps(EMULATOR_HOST);
}

const appProps = Platform.OS === 'web' ? createPreviewProps() : loadPhoneProps();

function DevelopmentApp(): ReactElement {
  return <App {...use(appProps)} />;
}

registerRootComponent(DevelopmentApp);
