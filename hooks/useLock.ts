import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LockStoreState } from '@/store/lockStore';

import { useStores } from './useStores';

export function useLock(): LockStoreState {
  return useStore(useStores().lock);
}

export function useIsLocked(): boolean {
  return useStore(useStores().lock, ({ lock }) => lock.isLocked);
}

/**
 * Calls `onClose` when the app locks. A native modal would otherwise stay above the lock screen.
 */
export function useCloseOnLock(onClose: () => void): void {
  const isLocked = useIsLocked();
  useEffect(() => {
    if (isLocked) onClose();
  }, [isLocked, onClose]);
}
