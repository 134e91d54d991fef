import appConfig from '@/app.json';
import type { Services } from '@/services';
import { systemClock, type ScreenPrivacy } from '@/services/system';
import { v4 as createUuid } from 'uuid';

import { createFakeSpot, type FakeSpot } from '../fakeSpot';
import { BRITISH_REGION } from '../regions';
import { createFakeAuthenticator, type FakeAuthenticator } from './authenticator';
import { createFakePrinter, createMemoryFiles, type FakePrinter, type MemoryFiles } from './files';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakeSecureStorage, createMemoryRecoveryFile, createMemoryStorage } from './storage';

/** In-memory services whose state a test can read and set. They need no React Native. */
export interface StandIns extends Omit<Services, 'nativeViews'> {
  spotProvider: FakeSpot;
  authenticator: FakeAuthenticator;
  notifications: FakeNotifications;
  files: MemoryFiles;
  printer: FakePrinter;
  screenPrivacy: ScreenPrivacy & { isPreviewHidden: boolean };
}

export function createStandIns(): StandIns {
  const files = createMemoryFiles();
  const screenPrivacy: StandIns['screenPrivacy'] = {
    isPreviewHidden: false,
    async setPreviewHidden(isHidden) {
      screenPrivacy.isPreviewHidden = isHidden;
    },
  };
  return {
    spotProvider: createFakeSpot(systemClock),
    storage: createMemoryStorage(),
    secureStorage: createFakeSecureStorage(),
    recoveryFile: createMemoryRecoveryFile(),
    files,
    printer: createFakePrinter(files),
    authenticator: createFakeAuthenticator(),
    notifications: createFakeNotifications(systemClock),
    screenPrivacy,
    haptics: { playSuccess: () => undefined, playSelection: () => undefined },
    clock: systemClock,
    random: {
      getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createId: () => createUuid(),
    },
    region: BRITISH_REGION,
    appVersion: appConfig.expo.version,
  };
}
