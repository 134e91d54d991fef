import { sub } from 'date-fns/sub';

import type { Currency } from '@/constants/currencies';
import type { Metal } from '@/constants/metals';
import type { CalendarDate, MinorUnits } from '@/types/primitives';
import type { DailySnapshot } from '@/types/spot';
import { getCalendarDate, parseCalendarDate } from '@/utils/dates';
import { convertToMinorUnits } from '@/utils/units';

import { snapshotBisector } from './exchangeRates';
import { getSnapshotSpot } from './snapshotLookup';

export const TIME_RANGES = ['1W', '1M', '3M', '1Y', 'All'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

const RANGE_DURATIONS = {
  '1W': { weeks: 1 },
  '1M': { months: 1 },
  '3M': { months: 3 },
  '1Y': { years: 1 },
};

export interface TimePoint {
  date: CalendarDate;
  /** Null on an incomplete day, which a chart draws as a gap. */
  value: number | null;
}

export function selectSnapshotsInRange(
  snapshots: DailySnapshot[],
  range: TimeRange,
  today: CalendarDate,
): DailySnapshot[] {
  if (range === 'All') return snapshots;
  const startDate = getCalendarDate(sub(parseCalendarDate(today), RANGE_DURATIONS[range]));
  return snapshots.slice(snapshotBisector.left(snapshots, startDate));
}

export function buildTimePoints(
  snapshots: DailySnapshot[],
  getValue: (snapshot: DailySnapshot) => number | null,
): TimePoint[] {
  return snapshots.map((snapshot) => ({ date: snapshot.date, value: getValue(snapshot) }));
}

export function countKnownPoints(points: TimePoint[]): number {
  return points.filter(({ value }) => value !== null).length;
}

/**
 * Returns the melt value of `metal` on the snapshot's day, or null if it was held without a price.
 */
export function getSnapshotMetalValue(
  snapshot: DailySnapshot,
  metal: Metal,
  currency: Currency,
): MinorUnits | null {
  if (snapshot.fineOzt[metal] === 0) return 0;
  const price = getSnapshotSpot(snapshot, metal, currency);
  return price === null ? null : convertToMinorUnits(snapshot.fineOzt[metal] * price);
}
