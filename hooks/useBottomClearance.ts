import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR } from '@/constants/theme';

const CONTENT_GAP = 16;

/**
 * Returns the distance from the bottom edge at which content clears the home bar and any tab bar.
 */
export function useBottomClearance(hasTabBar: boolean): number {
  const bottomInset = Math.max(useSafeAreaInsets().bottom, TAB_BAR.minimumOffset);
  return bottomInset + (hasTabBar ? TAB_BAR.height : 0) + CONTENT_GAP;
}
