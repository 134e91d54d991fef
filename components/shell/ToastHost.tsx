import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';

/** The toast is at the top of the screen, where the keyboard cannot cover it. */
export function ToastHost(): ReactElement | null {
  const toast = useStore(useStores().feedback, (state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  if (!toast) return null;

  const isError = toast.type === 'error';
  return (
    <View
      className="pointer-events-none absolute inset-x-4"
      style={{ top: Math.max(insets.top, 12) }}
    >
      <Animated.View entering={FadeInUp.duration(160)}>
        <View
          role="alert"
          className={`flex-row items-center gap-2 rounded-card px-4 py-3 ${isError ? 'bg-loss' : 'bg-primary'}`}
          style={SHADOWS.floating}
        >
          <Icon icon={isError ? TriangleAlert : CircleCheck} color="background" size={18} />
          <Text variant="label" tone="background" className="shrink">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
