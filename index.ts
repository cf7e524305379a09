import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { createBackend, createSecurePersistence } from '@/services/core/backend';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The environment variable ${name} must be set when the app is built`);
  return value;
}

// Expo inlines a variable only where it is written as `process.env.NAME`.
const firebaseOptions = {
  apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
};
const platform = createNativePlatform();
const backend = createBackend(firebaseOptions, createSecurePersistence(platform.secureStorage));

registerRootComponent(() => createElement(App, { backend, platform }));
