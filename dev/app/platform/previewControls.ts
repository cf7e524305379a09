/**
 * A test or the browser console controls the preview's fakes through localStorage. Each value is read on use.
 *
 *   preview.cameraPermission      granted | undetermined (default; a request grants it) | denied
 *   preview.authenticationMethod  biometrics (default) | passcode | none
 *   preview.authenticationResult  confirmed (default) | canceled | failed
 *   preview.scannedText           what the scanner sees, live or in a picked image; pasting in the scanner also scans
 *
 * The language and the network state are the browser's. Shared files, text and PDFs (as HTML) become downloads.
 */
import type { CameraPermission, DeviceAuthenticationMethod, DeviceAuthenticationResult } from '@/platform/types';

function readControl<Value extends string>(name: string, defaultValue: Value, otherValues: Value[]): Value {
  const storedValue = localStorage.getItem(`preview.${name}`);
  return otherValues.find((value) => value === storedValue) ?? defaultValue;
}

export function getCameraPermission(): CameraPermission {
  return readControl('cameraPermission', 'undetermined', ['granted', 'denied']);
}

export function setCameraPermission(permission: CameraPermission): void {
  localStorage.setItem('preview.cameraPermission', permission);
}

export function getAuthenticationMethod(): DeviceAuthenticationMethod {
  return readControl('authenticationMethod', 'biometrics', ['passcode', 'none']);
}

export function getAuthenticationResult(): DeviceAuthenticationResult {
  return readControl('authenticationResult', 'confirmed', ['canceled', 'failed']);
}

export function getScannedText(): string | null {
  return localStorage.getItem('preview.scannedText');
}
