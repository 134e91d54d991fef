import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { MASK } from '@/constants/placeholders';
import { useSettings } from '@/hooks/useLedger';
import { useLock } from '@/hooks/useLock';
import { useServices } from '@/hooks/useServices';

import { BrandCover } from './BrandCover';
import { LockScreen } from './LockScreen';

/** Draws the lock screen or the app switcher cover above everything else. */
export function PrivacyLayer(): ReactElement | null {
  const { screenPrivacy } = useServices();
  const { lock, settings } = useLock();
  const isPreviewHidden = useSettings().stealth || settings.lockEnabled;

  useEffect(() => {
    // This rejects while Android has no activity, so it is repeated on each change of visibility.
    screenPrivacy.setPreviewHidden(isPreviewHidden).catch(() => undefined);
  }, [screenPrivacy, isPreviewHidden, lock.visibility]);

  // Android can recreate its window and remount the app. The next request reaches the new window
  // only after this release.
  useEffect(
    () => () => void screenPrivacy.setPreviewHidden(false).catch(() => undefined),
    [screenPrivacy],
  );

  const isCovered = isPreviewHidden && lock.visibility !== 'active';
  if (!lock.isLocked && !isCovered) return null;

  const hasLockScreen = lock.isLocked && (lock.visibility === 'active' || lock.isAuthenticating);
  const cover = hasLockScreen ? <LockScreen /> : <BrandCover message={MASK} />;
  // On iOS, native modals and share sheets appear above any ordinary view.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}
