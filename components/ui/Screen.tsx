import {
  createContext,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '@/hooks/useBottomClearance';

import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** Leaves space for the error or the suggestions under a focused field. */
const FOCUSED_FIELD_MARGIN = 72;

/** Scrolls the enclosing `Screen` to `view`. */
export const ScrollToViewContext = createContext<(view: View | null) => void>(() => undefined);

interface ScreenProps
  extends PropsWithChildren<ScreenFrameProps>, Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  footer,
  refreshControl,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance(frameProps.isRoot ?? false);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View | null) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }, []);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        style={{ flex: 1 }}
        bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight - insets.bottom : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <View
          ref={contentRef}
          collapsable={false}
          className={`gap-3 px-gutter ${frameProps.isRoot ? 'pt-2' : ''}`}
          style={{ paddingBottom: footer ? 20 : bottomClearance }}
        >
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}
