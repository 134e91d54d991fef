import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';

interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
> {
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  bottomPadding?: number;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
}

/** A screen's virtualised list, with the gutters and gaps of `Screen`. */
export function VirtualList<Item>({
  header,
  footer,
  emptyState,
  bottomPadding,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const bottomClearance = useBottomClearance(false);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom: bottomPadding ?? bottomClearance,
      }}
      ListHeaderComponent={header ? <View className="gap-3 pb-2">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3 pt-3">{footer}</View> : null}
      ListEmptyComponent={emptyState}
      {...listProps}
    />
  );
}
