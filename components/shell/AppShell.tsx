import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RecoveryScreen } from '@/components/backup/RecoveryScreen';
import { PrivacyLayer } from '@/components/lock/PrivacyLayer';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useIsLocked } from '@/hooks/useLock';
import { usePalette } from '@/hooks/usePalette';
import { useStores } from '@/hooks/useStores';

import { Concealable } from './Concealable';
import { ConfirmationHost } from './ConfirmationHost';
import { ToastHost } from './ToastHost';

/** Keeps the splash screen up until the lock and stealth settings are known. */
export function AppShell(): ReactElement | null {
  const stores = useStores();
  const { background } = usePalette();
  const isLocked = useIsLocked();
  const loadFailure = useStore(stores.ledger, (state) => state.loadFailure);
  const isLedgerLoaded = useStore(stores.ledger, (state) => state.isLoaded);
  const isLockLoaded = useStore(stores.lock, (state) => state.isLoaded);
  const isReady = useAppFonts() && isLedgerLoaded && isLockLoaded;
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <View className="flex-1 bg-background">
      <StatusBar style={isLocked ? 'light' : 'auto'} />
      <Concealable isConcealed={isLocked}>
        <Concealable isConcealed={loadFailure !== null}>
          <ThemeProvider value={navigationTheme}>
            {/* A full-screen back gesture would take a drag that scrubs a chart. */}
            <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
          </ThemeProvider>
        </Concealable>
        {loadFailure && <RecoveryScreen failure={loadFailure} />}
        <ToastHost />
        <ConfirmationHost />
      </Concealable>
      <PrivacyLayer />
    </View>
  );
}
