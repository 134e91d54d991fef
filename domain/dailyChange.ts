import { METALS, type Metal } from '@/constants/metals';
import type { Ledger } from '@/types/ledger';
import type { CalendarDate, MinorUnits } from '@/types/primitives';
import type { DailySnapshot, SpotQuote } from '@/types/spot';
import { convertFromGrams, convertToMinorUnits } from '@/utils/units';

import { calculateChange, calculatePercent, type Change } from './change';
import type { Prices } from './prices';
import { findPreviousSnapshot, getSnapshotSpot, getSnapshotTotal } from './snapshotLookup';
import type { Totals } from './totals';

/** A smaller difference in fine weight is floating-point error. */
const WEIGHT_TOLERANCE_OZT = 1e-6;

export interface DailyChange {
  sinceDate: CalendarDate;
  /** Null if either total is incomplete. */
  change: Change | null;
  /**
   * The part of `change` due to pieces added or removed; null if there is none or it has no price.
   */
  amountFromPieces: MinorUnits | null;
}

function valueWeightDifference(
  snapshot: DailySnapshot,
  totals: Totals,
  getPrice: (metal: Metal) => number | null,
): MinorUnits | null {
  let value: number | null = null;
  for (const metal of METALS) {
    const differenceOzt =
      convertFromGrams(totals.byMetal[metal].fineGrams, 'ozt') - snapshot.fineOzt[metal];
    if (Math.abs(differenceOzt) < WEIGHT_TOLERANCE_OZT) continue;
    const price = getPrice(metal);
    if (price === null) return null;
    value = (value ?? 0) + differenceOzt * price;
  }
  return value === null ? null : convertToMinorUnits(value);
}

/**
 * Compares `totals` with the most recent snapshot before `today`. Returns null if there is none.
 */
export function calculateDailyChange(
  ledger: Ledger,
  totals: Totals,
  prices: Prices,
  today: CalendarDate,
): DailyChange | null {
  const snapshot = findPreviousSnapshot(ledger.snapshots, today);
  if (!snapshot) return null;
  const { currency } = ledger.settings;
  const previousTotal = getSnapshotTotal(snapshot, currency);
  if (previousTotal === null || totals.meltValue === null) {
    return { sinceDate: snapshot.date, change: null, amountFromPieces: null };
  }
  return {
    sinceDate: snapshot.date,
    change: calculateChange(previousTotal, totals.meltValue, currency),
    amountFromPieces: valueWeightDifference(
      snapshot,
      totals,
      (metal) => prices[metal]?.price ?? getSnapshotSpot(snapshot, metal, currency),
    ),
  };
}

/** Returns the change of `quote` since the most recent snapshot before `today`, or null. */
export function calculateSpotChangePercent(
  quote: SpotQuote,
  snapshots: DailySnapshot[],
  today: CalendarDate,
): number | null {
  const snapshot = findPreviousSnapshot(snapshots, today);
  const previousPrice = snapshot && getSnapshotSpot(snapshot, quote.metal, quote.currency);
  return previousPrice === null
    ? null
    : calculatePercent(quote.price - previousPrice, previousPrice);
}
