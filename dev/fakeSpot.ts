import type { Currency } from '@/constants/currencies';
import type { Metal } from '@/constants/metals';
import { SPOT_TIMEOUT_MS, type SpotProvider } from '@/services/spotProvider';
import type { Clock } from '@/services/system';
import { waitForDelay } from '@/utils/delay';

export const FAKE_SPOT_MODES = ['ok', 'slow', 'fail', 'missing-metal'] as const;
export type FakeSpotMode = (typeof FAKE_SPOT_MODES)[number];

const USD_PRICES: Record<Metal, number> = {
  gold: 3577.63,
  silver: 42.26,
  platinum: 1454.53,
  palladium: 952,
};

export const RATES_PER_USD: Record<Currency, number> = {
  GBP: 0.787,
  EUR: 0.9447,
  USD: 1,
  CAD: 1.4434,
  AUD: 1.5427,
  CHF: 0.87,
};

export function getFakePrice(metal: Metal, currency: Currency): number {
  return Number((USD_PRICES[metal] * RATES_PER_USD[currency]).toFixed(2));
}

export interface FakeSpot extends SpotProvider {
  /** `slow` reaches the timeout, `fail` is offline, and `missing-metal` omits platinum. */
  mode: FakeSpotMode;
  requests: { metals: readonly Metal[]; currency: Currency }[];
}

export function createFakeSpot(clock: Clock, mode: FakeSpotMode = 'ok'): FakeSpot {
  const fakeSpot: FakeSpot = {
    mode,
    requests: [],
    async getSpot(metals, currency) {
      fakeSpot.requests.push({ metals, currency });
      if (fakeSpot.mode === 'fail') throw new Error('getSpot failed in mode fail');
      if (fakeSpot.mode === 'slow') {
        await waitForDelay(SPOT_TIMEOUT_MS);
        throw new Error(`getSpot exceeded timeoutMs ${SPOT_TIMEOUT_MS}`);
      }
      const fetchedAt = clock.getNow().toISOString();
      return metals
        .filter((metal) => fakeSpot.mode !== 'missing-metal' || metal !== 'platinum')
        .map((metal) => ({ metal, currency, price: getFakePrice(metal, currency), fetchedAt }));
    },
  };
  return fakeSpot;
}
