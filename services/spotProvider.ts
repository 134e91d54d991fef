import type { Currency } from '@/constants/currencies';
import type { Metal } from '@/constants/metals';
import type { SpotQuote } from '@/types/spot';

export const SPOT_TIMEOUT_MS = 10_000;

export interface SpotProvider {
  /** Resolves with the quotes received within `SPOT_TIMEOUT_MS`. Rejects only if there are none. */
  getSpot(metals: readonly Metal[], currency: Currency): Promise<SpotQuote[]>;
}
