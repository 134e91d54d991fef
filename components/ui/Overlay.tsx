import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnLock, useIsLocked } from '@/hooks/useLock';

interface OverlayProps extends PropsWithChildren {
  className: string;
  /** Called by the backdrop, by Android's back button and when the app locks. */
  onClose: () => void;
}

/** The only native modal in the app. It is open for as long as it is mounted. */
export function Overlay({ className, onClose, children }: OverlayProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  useCloseOnLock(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  if (useIsLocked()) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        aria-hidden
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className={`flex-1 ${className}`}
          style={{ paddingTop: insets.top + 24 }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
