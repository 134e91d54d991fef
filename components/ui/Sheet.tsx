import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function Sheet({ title, footer, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay className="justify-end" onClose={onClose}>
      <Animated.View entering={SlideInDown.duration(220)} style={{ flexShrink: 1 }}>
        <View
          className="shrink rounded-t-sheet border-t border-border bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center justify-between gap-3 px-gutter pb-2 pt-4">
            <Text role="heading" variant="figure" className="shrink">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-gutter pb-5 pt-1"
          >
            {children}
          </ScrollView>
          {footer && <View className="border-t border-border px-gutter py-3">{footer}</View>}
        </View>
      </Animated.View>
    </Overlay>
  );
}
