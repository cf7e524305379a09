import type { AppProps } from '@/App';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { createSecurePersistence } from '@/services/core/backend';

import { createEmulatorBackend } from './createEmulatorBackend';

export function createPhoneProps(emulatorHost: string): AppProps {
  const platform = createNativePlatform();
  return { platform, backend: createEmulatorBackend(emulatorHost, createSecurePersistence(platform.secureStorage)) };
}
