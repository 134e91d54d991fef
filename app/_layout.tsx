import '@/global.css';

import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppShell } from '@/components/shell/AppShell';
import { useStartedStores } from '@/hooks/useStartedStores';
import { StoresContext } from '@/hooks/useStores';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <StoresContext value={useStartedStores()}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AppShell />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </StoresContext>
  );
}
