import { Linking } from 'react-native';
import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';

import type { Camera, CameraPermission } from '@/platform/types';

import { DocumentCamera } from './DocumentCamera';
import { scanImage } from './scanImage';
import { SlipScanner } from './SlipScanner';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: Camera = {
  getPermission: async () => PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],
  // Android's status stays `not-determined` after a first refusal, so the result of the request decides.
  requestPermission: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
  openSettings: () => Linking.openSettings(),
  DocumentCamera,
  SlipScanner,
  scanImage,
};
