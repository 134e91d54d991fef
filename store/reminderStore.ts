import { createStore, type StoreApi } from 'zustand/vanilla';

import { updateSettings } from '@/domain/ledgerUpdates';
import { buildReminder, REMINDER_NAMES, type ReminderName } from '@/domain/reminders';
import type { Services } from '@/services';
import { createTaskQueue } from '@/utils/taskQueue';

import type { LedgerStore } from './ledgerStore';

export interface ReminderState {
  problem: 'permissionDenied' | 'schedulingFailed' | null;
  /** Enabling asks for permission, and leaves the reminder off if it is denied. */
  setReminderEnabled: (name: ReminderName, isEnabled: boolean) => Promise<void>;
  /** Makes the scheduled notifications match the settings and the current permission. */
  reconcileReminders: () => Promise<void>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(
  { notifications, clock }: Pick<Services, 'notifications' | 'clock'>,
  ledgerStore: LedgerStore,
): ReminderStore {
  const enqueueTask = createTaskQueue();
  const { updateLedger } = ledgerStore.getState();

  async function obtainPermission(): Promise<boolean> {
    const { granted, canAskAgain } = await notifications.getPermission();
    return granted || (canAskAgain && (await notifications.requestPermission()).granted);
  }

  return createStore<ReminderState>((set) => {
    async function applyPermission(): Promise<void> {
      const { granted } = await notifications.getPermission();
      const { settings } = ledgerStore.getState().ledger;
      if (granted) {
        set({ problem: null });
      } else if (REMINDER_NAMES.some((name) => settings[name])) {
        set({ problem: 'permissionDenied' });
        await updateLedger((ledger) =>
          updateSettings(ledger, { backupReminder: false, dailyReminder: false }),
        );
      }
    }

    async function applySchedule(): Promise<void> {
      const { settings } = ledgerStore.getState().ledger;
      for (const name of REMINDER_NAMES) {
        if (settings[name]) {
          await notifications.scheduleNotification(buildReminder(name, settings, clock.getNow()));
        } else await notifications.cancelNotification(name);
      }
    }

    return {
      problem: null,
      async setReminderEnabled(name, isEnabled) {
        if (isEnabled && !(await obtainPermission())) return set({ problem: 'permissionDenied' });
        await updateLedger((ledger) => updateSettings(ledger, { [name]: isEnabled }));
      },
      reconcileReminders: () =>
        enqueueTask(async () => {
          try {
            await applyPermission();
            await applySchedule();
          } catch {
            set({ problem: 'schedulingFailed' });
          }
        }),
    };
  });
}
