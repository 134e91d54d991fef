import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/hooks/navigation';

import { CornerRings } from './CornerRings';
import { IconButton } from './IconButton';

export interface ScreenFrameProps {
  /** A root screen has no back button, and its content clears the floating tab bar. */
  isRoot?: boolean;
  hasRings?: boolean;
  /** Buttons opposite the back button. */
  actions?: ReactNode;
}

export function ScreenFrame({
  isRoot = false,
  hasRings = true,
  actions,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: Math.max(insets.top, 12) }}>
      {hasRings && <CornerRings />}
      {!isRoot && (
        <View className="flex-row items-center justify-between pl-2 pr-[18px]">
          <IconButton icon={ChevronLeft} tone="plain" label="Back" onPress={navigateBack} />
          <View className="flex-row gap-1">{actions}</View>
        </View>
      )}
      {children}
    </View>
  );
}
