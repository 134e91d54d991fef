import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services';

import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createLedgerStore, type LedgerStore } from './ledgerStore';
import { createLockStore, type LockStore } from './lockStore';
import { createNavigationStore, type NavigationStore } from './navigationStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createSpotStore, type SpotStore } from './spotStore';

export interface Stores {
  ledger: LedgerStore;
  lock: LockStore;
  spot: SpotStore;
  reminders: ReminderStore;
  feedback: FeedbackStore;
  navigation: NavigationStore;
  /** The time that screens render, so that ages and dates advance without a refresh. */
  time: StoreApi<{ now: Date }>;
}

export type StoreServices = Omit<Services, 'nativeViews'>;

export function createStores(services: StoreServices): Stores {
  const ledger = createLedgerStore(services);
  const lock = createLockStore(services);
  return {
    ledger,
    lock,
    spot: createSpotStore(services, ledger, () => lock.getState().lock.isLocked),
    reminders: createReminderStore(services, ledger),
    feedback: createFeedbackStore(services.haptics),
    navigation: createNavigationStore(),
    time: createStore(() => ({ now: services.clock.getNow() })),
  };
}
