import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** One scrolling line of chips, which extends through the screen's gutters. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="-mx-gutter -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
