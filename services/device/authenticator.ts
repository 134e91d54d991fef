import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationMethod, Authenticator } from '../authenticator';

const CANCELLATION_ERRORS = ['user_cancel', 'app_cancel', 'system_cancel'];

function getBiometricMethod(types: AuthenticationType[]): AuthenticationMethod {
  if (Platform.OS === 'ios') {
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  }
  // Android lists the sensors that exist, not those that are enrolled.
  const hasOnlyFingerprint = types.length === 1 && types[0] === AuthenticationType.FINGERPRINT;
  return hasOnlyFingerprint ? 'fingerprint' : 'biometrics';
}

export const deviceAuthenticator: Authenticator = {
  async getMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    if (level === SecurityLevel.SECRET) return 'passcode';
    return getBiometricMethod(await supportedAuthenticationTypesAsync());
  },
  async authenticateUser(promptMessage) {
    try {
      const result = await authenticateAsync({ promptMessage });
      if (result.success) return 'success';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    } catch {
      return 'failed';
    }
  },
};
