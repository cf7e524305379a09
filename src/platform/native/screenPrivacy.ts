import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '@/platform/types';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  // On Android the library hides the preview only through FLAG_SECURE, which also blocks screenshots.
  enable: () =>
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : preventScreenCaptureAsync(),
};
