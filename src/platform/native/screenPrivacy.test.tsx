import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('uses a full blur on iOS and the secure window flag on Android', async () => {
  await screenPrivacy.enable();

  expect({
    blurCalls: jest.mocked(enableAppSwitcherProtectionAsync).mock.calls,
    secureFlagCalls: jest.mocked(preventScreenCaptureAsync).mock.calls,
  }).toEqual(
    Platform.select<object>({
      ios: { blurCalls: [[1]], secureFlagCalls: [] },
      android: { blurCalls: [], secureFlagCalls: [[]] },
    }),
  );
});
