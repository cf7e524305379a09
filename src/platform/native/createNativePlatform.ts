import { randomUUID } from 'expo-crypto';

import type { Platform } from '@/platform/types';

import { camera } from './camera';
import { createCipher } from './cipher';
import { clipboard } from './clipboard';
import { deviceAuthentication } from './deviceAuthentication';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { localization } from './localization';
import { createNetwork } from './network';
import { screenPrivacy } from './screenPrivacy';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSplashScreen } from './splashScreen';

/** Call once, at module scope of the entry point, so that the splash screen is held before the first render. */
export function createNativePlatform(): Platform {
  const secureStorage = createSecureStorage();

  return {
    secureStorage,
    cipher: createCipher(secureStorage),
    random: { createUuid: randomUUID },
    deviceAuthentication,
    network: createNetwork(),
    localization,
    clipboard,
    haptics,
    sharing,
    files,
    documentPicker,
    images,
    camera,
    screenPrivacy,
    splashScreen: createSplashScreen(),
  };
}
