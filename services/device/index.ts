import Constants from 'expo-constants';
import { z } from 'zod';

import type { Services } from '..';
import { createHttpSpotProvider } from '../httpSpotProvider';
import { systemClock } from '../system';
import { deviceAuthenticator } from './authenticator';
import { deviceFiles } from './files';
import { deviceNativeViews } from './nativeViews';
import { deviceNotifications } from './notifications';
import { devicePrinter } from './printer';
import { createDeviceRecoveryFile } from './recoveryFile';
import { createDeviceSecureStorage, createDeviceStorage } from './storage';
import { deviceHaptics, deviceRandom, deviceScreenPrivacy, getDeviceRegion } from './system';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ spotBaseUrl: z.string().startsWith('https://') }),
});

/**
 * `namespace` prefixes every stored key and file. Changing its default would hide released data.
 */
export function createDeviceServices(namespace = 'cupel'): Services {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return {
    spotProvider: createHttpSpotProvider({ baseUrl: extra.spotBaseUrl, clock: systemClock }),
    storage: createDeviceStorage(namespace),
    secureStorage: createDeviceSecureStorage(namespace),
    recoveryFile: createDeviceRecoveryFile(namespace),
    files: deviceFiles,
    printer: devicePrinter,
    authenticator: deviceAuthenticator,
    notifications: deviceNotifications,
    screenPrivacy: deviceScreenPrivacy,
    haptics: deviceHaptics,
    clock: systemClock,
    random: deviceRandom,
    nativeViews: deviceNativeViews,
    region: getDeviceRegion(),
    appVersion: version,
  };
}
