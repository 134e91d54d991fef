import type {
  AuthenticationMethod,
  AuthenticationResult,
  Authenticator,
} from '@/services/authenticator';

export const AUTH_MODES = ['ok', 'fail', 'passcode-only', 'none'] as const;
export type AuthMode = (typeof AUTH_MODES)[number];

const BEHAVIORS: Record<AuthMode, { method: AuthenticationMethod; result: AuthenticationResult }> =
  {
    ok: { method: 'faceId', result: 'success' },
    fail: { method: 'faceId', result: 'failed' },
    'passcode-only': { method: 'passcode', result: 'success' },
    none: { method: 'none', result: 'failed' },
  };

export interface FakeAuthenticator extends Authenticator {
  mode: AuthMode;
  promptCount: number;
}

export function createFakeAuthenticator(mode: AuthMode = 'ok'): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    mode,
    promptCount: 0,
    getMethod: async () => BEHAVIORS[authenticator.mode].method,
    async authenticateUser() {
      authenticator.promptCount += 1;
      return BEHAVIORS[authenticator.mode].result;
    },
  };
  return authenticator;
}
