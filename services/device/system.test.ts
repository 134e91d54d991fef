import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceRandom, deviceScreenPrivacy, getDeviceRegion } from './system';

jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'de-DE',
      currencyCode: 'EUR',
      decimalSeparator: ',',
      digitGroupingSeparator: '.',
    },
  ],
}));

describe('device system services', () => {
  it('prevents screen capture only on Android', async () => {
    await deviceScreenPrivacy.setPreviewHidden(true);

    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('takes random bytes from getRandomValues', () => {
    expect([...deviceRandom.getBytes(2)]).toEqual([7, 7]);
  });

  it('reads the region from the first locale', () => {
    expect(getDeviceRegion()).toEqual({
      locale: 'de-DE',
      currencyCode: 'EUR',
      decimalSeparator: ',',
      groupingSeparator: '.',
    });
  });
});
