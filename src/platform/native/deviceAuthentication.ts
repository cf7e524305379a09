import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { DeviceAuthentication } from '@/platform/types';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export const deviceAuthentication: DeviceAuthentication = {
  async getMethod() {
    switch (await getEnrolledLevelAsync()) {
      case SecurityLevel.NONE:
        return 'none';
      case SecurityLevel.SECRET:
        return 'passcode';
      default:
        return 'biometrics';
    }
  },
  async authenticate({ message, cancelLabel }) {
    const result = await authenticateAsync({ promptMessage: message, cancelLabel, disableDeviceFallback: false });
    if (result.success) {
      return 'confirmed';
    }
    return CANCELLATION_ERRORS.includes(result.error) ? 'canceled' : 'failed';
  },
};
