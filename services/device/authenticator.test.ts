import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceAuthenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
const nativeModule = jest.mocked(LocalAuthentication);

describe('deviceAuthenticator', () => {
  it.each([
    [0, [2], 'none'],
    [1, [2], 'passcode'],
    [3, [2], Platform.select({ ios: 'faceId', android: 'biometrics' })],
    [2, [1], Platform.select({ ios: 'touchId', android: 'fingerprint' })],
  ])('reports level %i with types %p as %s', async (level, types, expectedMethod) => {
    nativeModule.getEnrolledLevelAsync.mockResolvedValue(level);
    nativeModule.supportedAuthenticationTypesAsync.mockResolvedValue(types);

    expect(await deviceAuthenticator.getMethod()).toBe(expectedMethod);
  });

  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'undocumented' }, 'failed'],
  ])('maps %p to %s', async (result, expectedResult) => {
    nativeModule.authenticateAsync.mockResolvedValue(
      result as LocalAuthentication.LocalAuthenticationResult,
    );

    expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe(expectedResult);
  });
});
