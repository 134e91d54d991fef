import { bisector } from 'd3-array';

import type { Currency } from '@/constants/currencies';
import type { CalendarDate } from '@/types/primitives';
import type { DailySnapshot } from '@/types/spot';
import { getDayNumber } from '@/utils/dates';

const MAX_RATE_AGE_DAYS = 7;

export const snapshotBisector = bisector((snapshot: DailySnapshot) => snapshot.date);

/** Returns the units of `to` per unit of `from` that `snapshot` recorded, or null. */
export function getSnapshotRate(
  snapshot: DailySnapshot,
  from: Currency,
  to: Currency,
): number | null {
  if (from === to) return 1;
  const fromRate = from === snapshot.currency ? 1 : snapshot.fx[from];
  const toRate = to === snapshot.currency ? 1 : snapshot.fx[to];
  return fromRate === undefined || toRate === undefined ? null : toRate / fromRate;
}

/** Returns the latest rate recorded on `date` or up to seven days before it, or null. */
export function findRateOnDate(
  snapshots: DailySnapshot[],
  date: CalendarDate,
  from: Currency,
  to: Currency,
): number | null {
  const earliestDayNumber = getDayNumber(date) - MAX_RATE_AGE_DAYS;
  for (let index = snapshotBisector.right(snapshots, date) - 1; index >= 0; index--) {
    if (getDayNumber(snapshots[index].date) < earliestDayNumber) break;
    const rate = getSnapshotRate(snapshots[index], from, to);
    if (rate !== null) return rate;
  }
  return null;
}
