import { mapMetals } from '@/constants/metals';
import type { Ledger } from '@/types/ledger';
import type { CalendarDate } from '@/types/primitives';
import type { DailySnapshot } from '@/types/spot';
import { getCalendarDate } from '@/utils/dates';

import { DEFAULT_FILTER, filterPositions } from '../holdingFilter';
import { DEFAULT_SORT, sortPositions } from '../holdingSort';
import { buildPositions, getAcquisitionDate, type Position } from '../positions';
import { isQuoteStale, resolvePrices, type Prices } from '../prices';
import { findSnapshot, getSnapshotSpot } from '../snapshotLookup';
import { calculateTotals, type Totals } from '../totals';

export interface ScheduleOptions {
  /** The date of an earlier snapshot, or null for the current prices. */
  pastDate: CalendarDate | null;
  /** The locations to cover. An empty list covers all. */
  locationKeys: string[];
  hasLocations: boolean;
  hasPurchases: boolean;
}

export const DEFAULT_SCHEDULE_OPTIONS: ScheduleOptions = {
  pastDate: null,
  locationKeys: [],
  hasLocations: false,
  hasPurchases: false,
};

export interface Schedule {
  options: ScheduleOptions;
  valuationDate: CalendarDate;
  ownerName: string | undefined;
  policyNumber: string | undefined;
  prices: Prices;
  staleMetals: Totals['heldMetals'];
  /** The held positions, most valuable first. */
  positions: Position[];
  totals: Totals;
  /**
   * Holdings left out of a past date because they have no purchase date and were recorded later.
   */
  undatedCount: number;
}

type Valuation = Pick<Schedule, 'prices' | 'positions' | 'undatedCount'>;

function valueOnPastDate(ledger: Ledger, snapshot: DailySnapshot): Valuation {
  const { currency } = ledger.settings;
  const prices = mapMetals((metal) => {
    const price = getSnapshotSpot(snapshot, metal, currency);
    return price === null ? null : { metal, currency, price, fetchedAt: snapshot.recordedAt };
  });
  const positions = buildPositions(ledger, prices);
  const holdings = positions
    .filter((position) => getAcquisitionDate(position) <= snapshot.date)
    .map(({ holding }) => holding);
  const disposals = ledger.disposals.filter(({ date }) => date <= snapshot.date);
  return {
    prices,
    positions: buildPositions({ ...ledger, holdings, disposals }, prices),
    undatedCount: positions.filter(
      (position) => !position.purchase?.date && getAcquisitionDate(position) > snapshot.date,
    ).length,
  };
}

function valueAtCurrentPrices(ledger: Ledger): Valuation {
  const prices = resolvePrices(ledger.quotes, ledger.snapshots, ledger.settings.currency);
  return { prices, positions: buildPositions(ledger, prices), undatedCount: 0 };
}

export function buildSchedule(ledger: Ledger, options: ScheduleOptions, now: Date): Schedule {
  const snapshot =
    options.pastDate === null ? null : findSnapshot(ledger.snapshots, options.pastDate);
  const { prices, positions, undatedCount } = snapshot
    ? valueOnPastDate(ledger, snapshot)
    : valueAtCurrentPrices(ledger);
  const coveredPositions = filterPositions(positions, {
    ...DEFAULT_FILTER,
    locationKeys: options.locationKeys,
  });
  const totals = calculateTotals(coveredPositions);
  return {
    options,
    valuationDate: snapshot?.date ?? getCalendarDate(now),
    ownerName: ledger.settings.ownerName,
    policyNumber: ledger.settings.policyNumber,
    prices,
    staleMetals: snapshot
      ? []
      : totals.heldMetals.filter((metal) => prices[metal] && isQuoteStale(prices[metal], now)),
    positions: sortPositions(coveredPositions, DEFAULT_SORT),
    totals,
    undatedCount,
  };
}
