import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createLockState,
  reduceLock,
  shouldPrompt,
  type AppVisibility,
  type LockEvent,
  type LockState,
} from '@/domain/lock';
import type { Services } from '@/services';
import type { AuthenticationMethod, AuthenticationResult } from '@/services/authenticator';
import type { LockSettings } from '@/types/settings';

import {
  DEFAULT_LOCK_SETTINGS,
  readLockSettings,
  writeLockSettings,
} from './persistence/lockSettings';

export interface LockStoreState {
  isLoaded: boolean;
  lock: LockState;
  settings: LockSettings;
  method: AuthenticationMethod;
  lastResult: AuthenticationResult | null;
  loadLock: () => Promise<void>;
  setVisibility: (visibility: AppVisibility) => void;
  unlockApp: () => Promise<boolean>;
  /** Resolves true if the lock is off or the owner authenticates. */
  verifyOwner: (promptMessage: string) => Promise<boolean>;
  /** Turning the lock off changes nothing unless the owner authenticates. */
  updateLockSettings: (changes: Partial<LockSettings>) => Promise<void>;
}

export type LockStore = StoreApi<LockStoreState>;

export function createLockStore({
  authenticator,
  storage,
  secureStorage,
  clock,
}: Pick<Services, 'authenticator' | 'storage' | 'secureStorage' | 'clock'>): LockStore {
  return createStore<LockStoreState>((set, get) => {
    function dispatchEvent(event: LockEvent): void {
      const now = { wallMs: clock.getNow().getTime(), monotonicMs: clock.getMonotonicMs() };
      set({ lock: reduceLock(get().lock, event, get().settings, now) });
    }

    /** An error must not be read as `none`, which admits the user without a prompt. */
    async function refreshMethod(): Promise<void> {
      set({ method: await authenticator.getMethod().catch(() => 'passcode' as const) });
    }

    async function authenticateOwner(promptMessage: string): Promise<boolean> {
      if (get().lock.isAuthenticating || get().lock.visibility !== 'active') return false;
      dispatchEvent({ type: 'authenticationStarted' });
      await refreshMethod();
      // A phone without a passcode can never authenticate, so refusing would shut its owner out.
      const result =
        get().method === 'none'
          ? 'success'
          : await authenticator.authenticateUser(promptMessage).catch(() => 'failed' as const);
      set({ lastResult: result });
      dispatchEvent({ type: 'authenticationSettled', isSuccess: result === 'success' });
      return result === 'success';
    }

    /** Without biometrics the lock screen explains why, and waits for a tap. */
    async function promptIfPending(): Promise<void> {
      await refreshMethod();
      const { isLoaded, lock, method } = get();
      const hasBiometrics = method !== 'none' && method !== 'passcode';
      if (isLoaded && hasBiometrics && shouldPrompt(lock)) await get().unlockApp();
    }

    return {
      isLoaded: false,
      lock: createLockState(DEFAULT_LOCK_SETTINGS, 'active'),
      settings: DEFAULT_LOCK_SETTINGS,
      method: 'biometrics',
      lastResult: null,
      async loadLock() {
        const [settings] = await Promise.all([
          readLockSettings(storage, secureStorage),
          refreshMethod(),
        ]);
        set({ isLoaded: true, settings, lock: createLockState(settings, get().lock.visibility) });
        await promptIfPending();
      },
      setVisibility(visibility) {
        dispatchEvent({ type: 'visibilityChanged', visibility });
        if (visibility === 'active') void promptIfPending();
      },
      unlockApp: () => authenticateOwner('Unlock Cupel'),
      verifyOwner: async (promptMessage) =>
        !get().settings.lockEnabled || authenticateOwner(promptMessage),
      async updateLockSettings(changes) {
        if (changes.lockEnabled === false && !(await get().verifyOwner('Turn off the lock'))) {
          return;
        }
        const settings = { ...get().settings, ...changes };
        await writeLockSettings(secureStorage, settings);
        set({ settings });
      },
    };
  });
}
