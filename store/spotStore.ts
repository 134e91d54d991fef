import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Currency } from '@/constants/currencies';
import { METALS } from '@/constants/metals';
import { isQuoteStale } from '@/domain/prices';
import { findSnapshot } from '@/domain/snapshotLookup';
import {
  getMissingRateCurrencies,
  recordExchangeRates,
  recordFetchedQuotes,
} from '@/domain/snapshotRecording';
import type { Services } from '@/services';
import type { SpotQuote } from '@/types/spot';
import { getCalendarDate } from '@/utils/dates';
import { createTaskQueue } from '@/utils/taskQueue';

import type { LedgerStore, LedgerUpdater } from './ledgerStore';

/** The price source asks clients to cache a response for this long. */
const RESULT_REUSE_MS = 30_000;

export interface SpotState {
  isRefreshing: boolean;
  hasFailed: boolean;
  /** Resolves once prices are stored or the refresh has failed. Exchange rates follow it. */
  refreshPrices: () => Promise<void>;
}

export type SpotStore = StoreApi<SpotState>;

interface Refresh {
  currency: Currency;
  generation: number;
  succeededAtMs?: number;
}

export function createSpotStore(
  { spotProvider, clock }: Pick<Services, 'spotProvider' | 'clock'>,
  ledgerStore: LedgerStore,
  isLocked: () => boolean,
): SpotStore {
  const enqueueTask = createTaskQueue();
  let latestRefresh: Refresh | null = null;
  let latestCompletion = Promise.resolve();

  /** A restore, a deletion of all data or a change of currency discards `refresh`. */
  function isCurrent(refresh: Refresh): boolean {
    const { ledger, generation } = ledgerStore.getState();
    return refresh.generation === generation && refresh.currency === ledger.settings.currency;
  }

  function isRecent({ succeededAtMs }: Refresh): boolean {
    return (
      succeededAtMs !== undefined &&
      Math.abs(clock.getNow().getTime() - succeededAtMs) < RESULT_REUSE_MS
    );
  }

  function saveIfCurrent(refresh: Refresh, updater: LedgerUpdater): Promise<void> {
    return ledgerStore
      .getState()
      .updateLedger((ledger) => (isCurrent(refresh) ? updater(ledger) : ledger));
  }

  /** Derives the rates that today's snapshot lacks from the price of gold in each currency. */
  async function fetchExchangeRates(refresh: Refresh, goldQuote: SpotQuote): Promise<void> {
    const snapshot = findSnapshot(
      ledgerStore.getState().ledger.snapshots,
      getCalendarDate(clock.getNow()),
    );
    const missingCurrencies = snapshot ? getMissingRateCurrencies(snapshot) : [];
    if (!snapshot || missingCurrencies.length === 0 || isQuoteStale(goldQuote, clock.getNow())) {
      return;
    }

    const goldQuotes = [goldQuote];
    for (const currency of [snapshot.currency, ...missingCurrencies]) {
      if (isLocked() || !isCurrent(refresh)) break;
      if (currency === goldQuote.currency) continue;
      goldQuotes.push(...(await spotProvider.getSpot(['gold'], currency).catch(() => [])));
    }
    await saveIfCurrent(refresh, (ledger) =>
      recordExchangeRates(ledger, goldQuotes, clock.getNow()),
    );
  }

  async function fetchPrices(refresh: Refresh): Promise<void> {
    if (isLocked() || !isCurrent(refresh)) return;
    // Every metal is requested, so that the requests reveal nothing about what is held.
    const quotes = await spotProvider.getSpot(METALS, refresh.currency);
    await saveIfCurrent(refresh, (ledger) => recordFetchedQuotes(ledger, quotes, clock.getNow()));
    refresh.succeededAtMs = clock.getNow().getTime();

    const goldQuote = quotes.find(({ metal }) => metal === 'gold');
    // A failure here is not reported: the next refresh fills any missing rate.
    if (goldQuote) enqueueTask(() => fetchExchangeRates(refresh, goldQuote)).catch(() => undefined);
  }

  return createStore<SpotState>((set, get) => {
    async function runRefresh(refresh: Refresh): Promise<void> {
      latestRefresh = refresh;
      set({ isRefreshing: true });
      const [result] = await Promise.allSettled([enqueueTask(() => fetchPrices(refresh))]);
      if (refresh === latestRefresh) {
        set({ isRefreshing: false, hasFailed: result.status === 'rejected' });
      }
    }

    return {
      isRefreshing: false,
      hasFailed: false,
      refreshPrices() {
        const isReusable =
          latestRefresh &&
          isCurrent(latestRefresh) &&
          (get().isRefreshing || isRecent(latestRefresh));
        if (!isReusable) {
          const { ledger, generation } = ledgerStore.getState();
          latestCompletion = runRefresh({ currency: ledger.settings.currency, generation });
        }
        return latestCompletion;
      },
    };
  });
}
