import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: 'Confirme o saque', cancelLabel: 'Cancelar' };

test.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_WEAK, 'biometrics'],
  [SecurityLevel.BIOMETRIC_STRONG, 'biometrics'],
])('maps security level %i to %s', async (level, expectedMethod) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await deviceAuthentication.getMethod()).toBe(expectedMethod);
});

test('confirms through a translated prompt that accepts the passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceAuthentication.authenticate(PROMPT)).toBe('confirmed');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Confirme o saque',
    cancelLabel: 'Cancelar',
    disableDeviceFallback: false,
  });
});

test.each([
  ['user_cancel', 'canceled'],
  ['system_cancel', 'canceled'],
  ['app_cancel', 'canceled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_enrolled', 'failed'],
] as const)('maps error %s to %s', async (error, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await deviceAuthentication.authenticate(PROMPT)).toBe(expectedResult);
});
