import type { Currency } from '@/constants/currencies';
import type { Metal } from '@/constants/metals';
import type { CalendarDate, MinorUnits } from '@/types/primitives';
import type { DailySnapshot } from '@/types/spot';

import { getSnapshotRate, snapshotBisector } from './exchangeRates';

export function findSnapshot(snapshots: DailySnapshot[], date: CalendarDate): DailySnapshot | null {
  const snapshot = snapshots[snapshotBisector.left(snapshots, date)];
  return snapshot?.date === date ? snapshot : null;
}

/** Returns the most recent snapshot dated before `date`. */
export function findPreviousSnapshot(
  snapshots: DailySnapshot[],
  date: CalendarDate,
): DailySnapshot | null {
  return snapshots[snapshotBisector.left(snapshots, date) - 1] ?? null;
}

/** Returns the recorded price of `metal` in `currency` at the snapshot's own rate, or null. */
export function getSnapshotSpot(
  snapshot: DailySnapshot,
  metal: Metal,
  currency: Currency,
): number | null {
  const price = snapshot.spot[metal];
  const rate = getSnapshotRate(snapshot, snapshot.currency, currency);
  return price === undefined || rate === null ? null : price * rate;
}

/** Returns `totalValue` in `currency` at the snapshot's own rate, or null. */
export function getSnapshotTotal(snapshot: DailySnapshot, currency: Currency): MinorUnits | null {
  const rate = getSnapshotRate(snapshot, snapshot.currency, currency);
  return snapshot.totalValue === null || rate === null
    ? null
    : Math.round(snapshot.totalValue * rate);
}
