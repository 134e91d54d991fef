import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2.5 border-t border-border bg-background px-gutter pt-3"
      style={{ paddingBottom: insets.bottom + 12 }}
      {...props}
    />
  );
}
