import type { Region } from '@/types/region';

import type { Authenticator } from './authenticator';
import type { Files } from './files';
import type { NativeViews } from './nativeViews';
import type { Notifications } from './notifications';
import type { Printer } from './printer';
import type { SpotProvider } from './spotProvider';
import type { KeyValueStorage, RecoveryFile, SecureStorage } from './storage';
import type { Clock, Haptics, RandomSource, ScreenPrivacy } from './system';

/** Every dependency outside the app. An entry point passes an implementation to `App`. */
export interface Services {
  spotProvider: SpotProvider;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  recoveryFile: RecoveryFile;
  files: Files;
  printer: Printer;
  authenticator: Authenticator;
  notifications: Notifications;
  screenPrivacy: ScreenPrivacy;
  haptics: Haptics;
  clock: Clock;
  random: RandomSource;
  nativeViews: NativeViews;
  region: Region;
  appVersion: string;
}
