/**
 * The strongest method that the phone can use now. `passcode` includes biometrics that are locked
 * out; with `none`, authentication can never succeed.
 */
export type AuthenticationMethod =
  'faceId' | 'touchId' | 'fingerprint' | 'biometrics' | 'passcode' | 'none';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface Authenticator {
  getMethod(): Promise<AuthenticationMethod>;
  /** Prompts for biometrics, falling back to the passcode. Any error resolves as `failed`. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}
