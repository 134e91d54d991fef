import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/ui/BrandMark';
import { CornerRings } from '@/components/ui/CornerRings';
import { GreenSurface } from '@/components/ui/GreenSurface';
import { Text } from '@/components/ui/Text';

/** An opaque full-screen cover. `children` are placed at its foot. */
export function BrandCover({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <GreenSurface className="absolute inset-0">
      <View
        aria-modal
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <CornerRings />
        <ScrollView bounces={false} contentContainerClassName="grow gap-4 p-gutter">
          <View className="grow items-center justify-center gap-1">
            <BrandMark size={92} />
            <Text role="heading" variant="title" className="mt-5">
              Cupel
            </Text>
            <Text variant="input" tone="muted" className="text-center">
              {message}
            </Text>
          </View>
          {children}
        </ScrollView>
      </View>
    </GreenSurface>
  );
}
