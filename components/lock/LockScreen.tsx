import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useLock } from '@/hooks/useLock';

import { METHOD_PRESENTATIONS } from './authenticationMethods';
import { BrandCover } from './BrandCover';

/** Android's back button would otherwise navigate the concealed screens. */
function useExitOnBackPress(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen(): ReactElement {
  const { lock, method, lastResult, unlockApp } = useLock();
  const { icon, unlockLabel, notice } = METHOD_PRESENTATIONS[method];
  useExitOnBackPress();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BrandCover
      message={method === 'none' ? "Your ledger isn't protected" : 'Your ledger is locked'}
    >
      {notice && (
        <View accessible className="gap-1 rounded-card bg-subtle p-4">
          <Text>{notice.title}</Text>
          <Note>{notice.message}</Note>
        </View>
      )}
      {lastResult === 'failed' && (
        <Note role="alert" tone="warning" className="text-center">
          {"That didn't unlock it. Try again."}
        </Note>
      )}
      <Button icon={icon} label={unlockLabel} isBusy={lock.isAuthenticating} onPress={unlockApp} />
      <Note className="text-center">Your holdings are stored only on this phone</Note>
    </BrandCover>
  );
}
