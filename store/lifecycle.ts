import { shallow } from 'zustand/vanilla/shallow';

import { isQuoteStale } from '@/domain/prices';

import type { Stores, StoreServices } from '.';
import { isLedgerReady } from './ledgerStore';
import { selectPrices } from './selectors';

const CLOCK_TICK_MS = 30_000;

type Unsubscribe = () => void;

/** Calls `listener` whenever a ledger or lock update changes the result of `getInputs`. */
function watchInputs(
  stores: Stores,
  getInputs: () => unknown[],
  listener: () => void,
): Unsubscribe {
  let previousInputs = getInputs();

  function compareInputs(): void {
    const inputs = getInputs();
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;
    listener();
  }

  const subscriptions = [
    stores.ledger.subscribe(compareInputs),
    stores.lock.subscribe(compareInputs),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function isActive(stores: Stores): boolean {
  return stores.lock.getState().lock.visibility === 'active';
}

function isLedgerVisible(stores: Stores): boolean {
  return (
    isActive(stores) &&
    !stores.lock.getState().lock.isLocked &&
    isLedgerReady(stores.ledger.getState())
  );
}

/**
 * Fetches at launch, for a new currency or ledger, and on returning to a missing or stale price.
 */
function watchPrices(stores: Stores, { clock }: StoreServices): Unsubscribe {
  let requestedKey: string | null = null;

  function getRequestKey(): string {
    const { generation, ledger } = stores.ledger.getState();
    return `${generation} ${ledger.settings.currency}`;
  }

  return watchInputs(
    stores,
    () => [isLedgerVisible(stores), getRequestKey()],
    () => {
      if (!isLedgerVisible(stores)) return;
      const quotes = Object.values(selectPrices(stores.ledger.getState().ledger));
      const areAllFresh = quotes.every((quote) => quote && !isQuoteStale(quote, clock.getNow()));
      if (areAllFresh && requestedKey === getRequestKey()) return;
      requestedKey = getRequestKey();
      void stores.spot.getState().refreshPrices();
    },
  );
}

/** Becoming active is an input, because permission can be revoked while the app is away. */
function watchReminders(stores: Stores): Unsubscribe {
  return watchInputs(
    stores,
    () => [
      isLedgerReady(stores.ledger.getState()),
      stores.ledger.getState().ledger.settings,
      isActive(stores),
    ],
    () => {
      if (isLedgerReady(stores.ledger.getState())) {
        void stores.reminders.getState().reconcileReminders();
      }
    },
  );
}

function watchTime(stores: Stores, { clock }: StoreServices): Unsubscribe {
  function updateTime(): void {
    stores.time.setState({ now: clock.getNow() });
  }

  const interval = setInterval(updateTime, CLOCK_TICK_MS);
  const unsubscribe = watchInputs(
    stores,
    () => [isActive(stores), stores.ledger.getState().ledger.quotes],
    updateTime,
  );
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

/** Loads the stores and connects them to each other. Returns a function that disconnects them. */
export function startStores(stores: Stores, services: StoreServices): Unsubscribe {
  const subscriptions = [
    watchPrices(stores, services),
    watchReminders(stores),
    watchTime(stores, services),
    // Timers stop in the background, where the process can also be killed.
    watchInputs(stores, () => [isActive(stores)], stores.ledger.getState().flushRecoveryCopy),
    // A search can name a dealer, so it does not outlast its ledger or a change of stealth mode.
    watchInputs(
      stores,
      () => [stores.ledger.getState().generation, stores.ledger.getState().ledger.settings.stealth],
      () => stores.navigation.setState(stores.navigation.getInitialState()),
    ),
  ];
  void stores.ledger.getState().loadLedger();
  void stores.lock.getState().loadLock();
  // An Android share target can read a file late, so exports are deleted only at the next start.
  services.files.deleteTemporaryFiles().catch(() => undefined);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
