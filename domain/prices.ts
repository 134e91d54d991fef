import type { Currency } from '@/constants/currencies';
import { mapMetals, type Metal } from '@/constants/metals';
import type { DailySnapshot, SpotQuote } from '@/types/spot';
import { formatAge } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { getSnapshotRate } from './exchangeRates';

const MAX_QUOTE_AGE_MS = 60 * 60_000;

/** The quote of each metal in one currency; null where there is no price. */
export type Prices = Record<Metal, SpotQuote | null>;

/** A quote dated in the future is also stale: the clock was set back, so its age is unknown. */
export function isQuoteStale(quote: SpotQuote, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(quote.fetchedAt)) > MAX_QUOTE_AGE_MS;
}

/** Returns the mark of a manual or stale quote, such as "Stale · 2 h", or null if it needs none. */
export function describeQuoteCaveat(quote: SpotQuote, now: Date): string | null {
  const staleMark = isQuoteStale(quote, now) && `Stale · ${formatAge(quote.fetchedAt, now)}`;
  return joinDetails([quote.isManual && 'Your price', staleMark]) || null;
}

/** Converts at the latest recorded rate. The result is as old as the older of quote and rate. */
function convertQuote(
  quote: SpotQuote,
  snapshots: DailySnapshot[],
  currency: Currency,
): SpotQuote | null {
  if (quote.currency === currency) return quote;
  for (let index = snapshots.length - 1; index >= 0; index--) {
    const rate = getSnapshotRate(snapshots[index], quote.currency, currency);
    if (rate === null) continue;
    const { recordedAt } = snapshots[index];
    const fetchedAt = recordedAt < quote.fetchedAt ? recordedAt : quote.fetchedAt;
    return { ...quote, currency, price: quote.price * rate, fetchedAt };
  }
  return null;
}

export function resolvePrices(
  quotes: SpotQuote[],
  snapshots: DailySnapshot[],
  currency: Currency,
): Prices {
  return mapMetals((metal) => {
    const quote = quotes.find((candidate) => candidate.metal === metal);
    return quote ? convertQuote(quote, snapshots, currency) : null;
  });
}

/** True if the source answered with an older price than the one that it gave before. */
function isSuperseded(incoming: SpotQuote, cached: SpotQuote): boolean {
  return (
    !incoming.isManual &&
    !cached.isManual &&
    incoming.currency === cached.currency &&
    incoming.fetchedAt < cached.fetchedAt
  );
}

/**
 * Returns one quote per metal. An incoming quote replaces the cached one unless it is stale and
 * superseded.
 */
export function mergeQuotes(
  cachedQuotes: SpotQuote[],
  incomingQuotes: SpotQuote[],
  now: Date,
): SpotQuote[] {
  const quotesByMetal = new Map(cachedQuotes.map((quote) => [quote.metal, quote]));
  for (const incoming of incomingQuotes) {
    const cached = quotesByMetal.get(incoming.metal);
    if (cached && isQuoteStale(incoming, now) && isSuperseded(incoming, cached)) continue;
    quotesByMetal.set(incoming.metal, incoming);
  }
  return [...quotesByMetal.values()];
}

export function calculateGoldSilverRatio({ gold, silver }: Prices): number | null {
  return gold && silver ? gold.price / silver.price : null;
}
