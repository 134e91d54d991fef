import type { Currency } from '@/constants/currencies';
import type { MinorUnits } from '@/types/primitives';

export interface Change {
  amount: MinorUnits;
  /** Null when the base is zero. */
  percent: number | null;
  currency: Currency;
}

/** Returns `part` as a percentage of `whole`, or null if `whole` is zero. */
export function calculatePercent(part: number, whole: number): number | null {
  return whole === 0 ? null : (part / whole) * 100;
}

/** Returns `value` minus `base`, with the difference as a percentage of `base`. */
export function calculateChange(base: MinorUnits, value: MinorUnits, currency: Currency): Change {
  return { amount: value - base, percent: calculatePercent(value - base, base), currency };
}
