import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmptyLedger, updateSettings } from '@/domain/ledgerUpdates';
import { assertValidUpdate } from '@/domain/ledgerValidation';
import { syncSnapshotTotals } from '@/domain/snapshotRecording';
import type { Services } from '@/services';
import type { Ledger } from '@/types/ledger';
import { getCalendarDate } from '@/utils/dates';
import { createTaskQueue } from '@/utils/taskQueue';

import { writeStoredLedger, type StoredLedger } from './persistence/ledgerStorage';
import { openLedger, type LoadFailure } from './persistence/openLedger';
import { writeRecoveryCopy } from './persistence/recoveryCopy';

const RECOVERY_COPY_DELAY_MS = 2000;

export type LedgerUpdater = (ledger: Ledger) => Ledger;

export interface LedgerState {
  isLoaded: boolean;
  /** While this is set, `ledger` is not the user's data and `updateLedger` rejects. */
  loadFailure: LoadFailure | null;
  ledger: Ledger;
  /**
   * Increases on each `replaceLedger`, so that work begun on the previous ledger can be discarded.
   */
  generation: number;
  loadLedger: () => Promise<void>;
  /** Runs `updater` inside the save queue, and resolves once its result is stored. */
  updateLedger: (updater: LedgerUpdater) => Promise<void>;
  /** Replaces all data, including data that failed to load. */
  replaceLedger: (ledger: Ledger) => Promise<void>;
  /** Writes a scheduled recovery copy at once. */
  flushRecoveryCopy: () => Promise<void>;
}

export type LedgerStore = StoreApi<LedgerState>;

export function createLedgerStore({
  storage,
  recoveryFile,
  clock,
  region,
}: Pick<Services, 'storage' | 'recoveryFile' | 'clock' | 'region'>): LedgerStore {
  const enqueueTask = createTaskQueue();
  let stored: StoredLedger | null = null;
  let recoveryCopyTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<LedgerState>((set, get) => {
    async function readLedger(): Promise<void> {
      const result = await openLedger(storage, recoveryFile);
      stored = result.stored;
      // The recovery screen follows the stealth setting of the copy that it describes.
      const { stealth } = (result.failure?.recoveryCopy ?? get()).ledger.settings;
      const ledger = stored?.ledger ?? updateSettings(get().ledger, { stealth });
      set({ isLoaded: true, loadFailure: result.failure, ledger });
    }

    async function saveLedger(nextLedger: Ledger): Promise<void> {
      const ledger = syncSnapshotTotals(nextLedger, getCalendarDate(clock.getNow()));
      assertValidUpdate(get().ledger, ledger);
      try {
        stored = await writeStoredLedger(storage, ledger, stored);
      } catch (error) {
        // On iOS a rejected write can still take effect, so storage decides the current ledger.
        await readLedger();
        throw error;
      }
      set({ ledger, loadFailure: null });
      clearTimeout(recoveryCopyTimer);
      recoveryCopyTimer = setTimeout(flushRecoveryCopy, RECOVERY_COPY_DELAY_MS);
    }

    function flushRecoveryCopy(): Promise<void> {
      return enqueueTask(async () => {
        if (recoveryCopyTimer === undefined) return;
        clearTimeout(recoveryCopyTimer);
        try {
          await writeRecoveryCopy(recoveryFile, get().ledger, clock.getNow());
          recoveryCopyTimer = undefined;
        } catch {
          // The ledger itself is stored. The copy stays pending for the next flush.
        }
      });
    }

    return {
      isLoaded: false,
      loadFailure: null,
      ledger: createEmptyLedger(region.currencyCode),
      generation: 0,
      loadLedger: () => enqueueTask(readLedger),
      updateLedger: (updater) =>
        enqueueTask(async () => {
          if (!isLedgerReady(get())) throw new Error('updateLedger requires a loaded ledger');
          const nextLedger = updater(get().ledger);
          if (nextLedger !== get().ledger) await saveLedger(nextLedger);
        }),
      async replaceLedger(ledger) {
        await enqueueTask(async () => {
          await saveLedger(ledger);
          set({ generation: get().generation + 1 });
        });
        await flushRecoveryCopy();
      },
      flushRecoveryCopy,
    };
  });
}

export function isLedgerReady({ isLoaded, loadFailure }: LedgerState): boolean {
  return isLoaded && loadFailure === null;
}
