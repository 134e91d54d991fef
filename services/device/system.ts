import 'react-native-get-random-values';

import { getRandomValues } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { Region } from '@/types/region';

import type { Haptics, RandomSource, ScreenPrivacy } from '../system';

export const deviceRandom: RandomSource = {
  // expo-crypto's getRandomBytes falls back to Math.random in development.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createId: () => createUuid(),
};

/** A rejection means that the phone has no haptic hardware, which is not an error. */
export const deviceHaptics: Haptics = {
  playSuccess: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  playSelection: () => void selectionAsync().catch(() => undefined),
};

export const deviceScreenPrivacy: ScreenPrivacy = {
  async setPreviewHidden(isHidden) {
    if (Platform.OS !== 'android') return;
    await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};

export function getDeviceRegion(): Region {
  const [locale] = getLocales();
  return {
    locale: locale.languageTag,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    groupingSeparator: locale.digitGroupingSeparator ?? '',
  };
}
