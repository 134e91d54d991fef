import type { Services } from '@/services';
import { createDeviceStorage } from '@/services/device/storage';
import { getDeviceRegion } from '@/services/device/system';

import { createStandIns } from '../standIns';
import { createBrowserFiles, createBrowserPrinter } from './files';
import { browserNativeViews } from './nativeViews';
import { createFakeSecureStorage } from '../standIns/storage';

/** AsyncStorage and the region work in a browser. Every other service is a stand-in. */
export function createBrowserServices(namespace: string): Services {
  const files = createBrowserFiles();
  return {
    ...createStandIns(),
    storage: createDeviceStorage(namespace),
    secureStorage: createFakeSecureStorage(createDeviceStorage(`${namespace}-secure`)),
    files,
    printer: createBrowserPrinter(files),
    nativeViews: browserNativeViews,
    region: getDeviceRegion(),
  };
}
