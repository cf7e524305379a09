import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
}));
jest.mock('./SlipScanner', () => ({}));
jest.mock('./scanImage', () => ({}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
] as const)('maps status %s to %s', async (status, expectedPermission) => {
  jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', status);

  expect(await camera.getPermission()).toBe(expectedPermission);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps request result %s to %s, whatever the status', async (isGranted, expectedPermission) => {
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(isGranted);

  expect(await camera.requestPermission()).toBe(expectedPermission);
});

test("opens the app's page in the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await camera.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
