import { min } from 'date-fns/min';
import { z } from 'zod';

import type { Currency } from '@/constants/currencies';
import { METAL_CODES, type Metal } from '@/constants/metals';
import { spotPriceSchema } from '@/types/primitives';
import type { SpotQuote } from '@/types/spot';
import { waitForDelay } from '@/utils/delay';

import { SPOT_TIMEOUT_MS, type SpotProvider } from './spotProvider';
import type { Clock } from './system';

/** The source's terms allow a ban for several requests a second. */
const REQUEST_INTERVAL_MS = 1000;

/** Constant values replace the platform defaults, which name the phone's version and language. */
const REQUEST_HEADERS = {
  Accept: 'application/json',
  'Accept-Language': 'en',
  'Cache-Control': 'no-cache, no-store',
  'User-Agent': 'Cupel',
};

const priceResponseSchema = z.object({
  symbol: z.string(),
  currency: z.string(),
  price: spotPriceSchema,
  updatedAt: z.iso.datetime({ offset: true }),
});

interface HttpSpotProviderOptions {
  baseUrl: string;
  clock: Clock;
  timeoutMs?: number;
  requestIntervalMs?: number;
}

export function createHttpSpotProvider({
  baseUrl,
  clock,
  timeoutMs = SPOT_TIMEOUT_MS,
  requestIntervalMs = REQUEST_INTERVAL_MS,
}: HttpSpotProviderOptions): SpotProvider {
  let nextRequestMs = 0;

  /** Reserves the next start time, across `getSpot` calls, and returns the delay until it. */
  function reserveRequestDelay(): number {
    const nowMs = clock.getMonotonicMs();
    const startMs = Math.max(nowMs, nextRequestMs);
    nextRequestMs = startMs + requestIntervalMs;
    return startMs - nowMs;
  }

  async function fetchQuote(
    metal: Metal,
    currency: Currency,
    signal: AbortSignal,
  ): Promise<SpotQuote> {
    await waitForDelay(reserveRequestDelay());
    const path = `/price/${METAL_CODES[metal]}/${currency}`;
    const response = await fetch(baseUrl + path, {
      headers: REQUEST_HEADERS,
      credentials: 'omit',
      signal,
    });
    if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);

    const body = priceResponseSchema.parse(await response.json());
    if (body.symbol !== METAL_CODES[metal] || body.currency !== currency) {
      throw new Error(`GET ${path} returned symbol ${body.symbol} in currency ${body.currency}`);
    }
    // The source can answer with a price that is weeks old.
    const fetchedAt = min([body.updatedAt, clock.getNow()]).toISOString();
    return { metal, currency, price: body.price, fetchedAt };
  }

  return {
    async getSpot(metals, currency) {
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), timeoutMs);
      const results = await Promise.allSettled(
        metals.map((metal) => fetchQuote(metal, currency, controller.signal)),
      );
      clearTimeout(timeout);

      const quotes = results
        .filter((result) => result.status === 'fulfilled')
        .map(({ value }) => value);
      if (quotes.length > 0) return quotes;
      if (controller.signal.aborted) throw new Error(`getSpot exceeded timeoutMs ${timeoutMs}`);
      throw new Error(`getSpot received no valid quote in currency ${currency}`, {
        cause: results,
      });
    },
  };
}
