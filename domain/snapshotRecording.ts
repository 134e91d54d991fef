import { ascending } from 'd3-array';

import { CURRENCIES, type Currency } from '@/constants/currencies';
import { mapMetals } from '@/constants/metals';
import type { Ledger } from '@/types/ledger';
import type { CalendarDate } from '@/types/primitives';
import type { DailySnapshot, SpotQuote } from '@/types/spot';
import { getCalendarDate } from '@/utils/dates';
import { convertFromGrams } from '@/utils/units';

import { buildPositions } from './positions';
import { isQuoteStale, mergeQuotes, resolvePrices } from './prices';
import { findSnapshot } from './snapshotLookup';
import { calculateTotals } from './totals';

function upsertSnapshot(ledger: Ledger, snapshot: DailySnapshot): Ledger {
  const snapshots = [...ledger.snapshots.filter(({ date }) => date !== snapshot.date), snapshot];
  return {
    ...ledger,
    snapshots: snapshots.sort((first, second) => ascending(first.date, second.date)),
  };
}

function createSnapshot(currency: Currency, now: Date): DailySnapshot {
  return {
    date: getCalendarDate(now),
    recordedAt: now.toISOString(),
    currency,
    spot: {},
    fx: { [currency]: 1 },
    totalValue: null,
    fineOzt: mapMetals(() => 0),
  };
}

/**
 * Sets `fineOzt` and `totalValue` of the snapshot of `today` from the current holdings. A metal
 * that is missing from its `spot` is valued at the cached quote, which may be stale or manual.
 */
export function syncSnapshotTotals(ledger: Ledger, today: CalendarDate): Ledger {
  const snapshot = findSnapshot(ledger.snapshots, today);
  if (!snapshot) return ledger;

  const cachedPrices = resolvePrices(ledger.quotes, ledger.snapshots, snapshot.currency);
  const prices = mapMetals((metal) => {
    const price = snapshot.spot[metal];
    return price === undefined ? cachedPrices[metal] : { price };
  });
  const totals = calculateTotals(buildPositions(ledger, prices));
  const fineOzt = mapMetals((metal) => convertFromGrams(totals.byMetal[metal].fineGrams, 'ozt'));
  const syncedSnapshot = { ...snapshot, totalValue: totals.meltValue, fineOzt };
  const isUnchanged = JSON.stringify(syncedSnapshot) === JSON.stringify(snapshot);
  return isUnchanged ? ledger : upsertSnapshot(ledger, syncedSnapshot);
}

/**
 * Caches `quotes`, which were fetched in the display currency, and creates the day's snapshot or
 * fills its missing prices. A recorded price is never overwritten.
 */
export function recordFetchedQuotes(ledger: Ledger, quotes: SpotQuote[], now: Date): Ledger {
  const today = getCalendarDate(now);
  const snapshot =
    findSnapshot(ledger.snapshots, today) ?? createSnapshot(ledger.settings.currency, now);
  const spot = { ...snapshot.spot };
  for (const quote of quotes) {
    if (quote.currency === snapshot.currency && !isQuoteStale(quote, now)) {
      spot[quote.metal] ??= quote.price;
    }
  }
  const ledgerWithQuotes = { ...ledger, quotes: mergeQuotes(ledger.quotes, quotes, now) };
  return syncSnapshotTotals(upsertSnapshot(ledgerWithQuotes, { ...snapshot, spot }), today);
}

export function getMissingRateCurrencies(snapshot: DailySnapshot): Currency[] {
  return CURRENCIES.filter(
    (currency) => currency !== snapshot.currency && snapshot.fx[currency] === undefined,
  );
}

/**
 * Fills the missing rates of the day's snapshot from gold quotes of one refresh, one per currency.
 */
export function recordExchangeRates(ledger: Ledger, goldQuotes: SpotQuote[], now: Date): Ledger {
  const snapshot = findSnapshot(ledger.snapshots, getCalendarDate(now));
  const freshQuotes = goldQuotes.filter((quote) => !isQuoteStale(quote, now));
  const baseQuote = freshQuotes.find((quote) => quote.currency === snapshot?.currency);
  if (!snapshot || !baseQuote) return ledger;

  const fx = { ...snapshot.fx };
  for (const quote of freshQuotes) fx[quote.currency] ??= quote.price / baseQuote.price;
  return upsertSnapshot(ledger, { ...snapshot, fx });
}
