import { descending, groups, sum } from 'd3-array';

import type { Currency } from '@/constants/currencies';
import type { YearStart } from '@/constants/disposals';
import type { Disposal } from '@/types/disposal';
import type { Holding } from '@/types/holding';
import type { CalendarDate, MinorUnits } from '@/types/primitives';
import type { DailySnapshot } from '@/types/spot';

import { calculateRealisedGain } from './cost';
import type { Position } from './positions';

export interface DisposalEntry {
  disposal: Disposal;
  holding: Holding;
  /** In the disposal's currency; null if the cost basis is unknown. */
  realisedGain: MinorUnits | null;
}

/** Totals of the entries in one currency. A gain is null if no entry has a known one. */
export interface DisposalTotal {
  currency: Currency;
  proceeds: MinorUnits;
  realisedGain: MinorUnits | null;
  /** The part of `realisedGain` that is the cost of gifts. */
  giftedGain: MinorUnits | null;
  /** The part of `realisedGain` that is the cost of lost pieces. */
  lostGain: MinorUnits | null;
  unknownGainCount: number;
}

export interface DisposalYear {
  label: string;
  entries: DisposalEntry[];
  totals: DisposalTotal[];
}

/** Returns every disposal of `positions`, most recent first. */
export function listDisposalEntries(
  positions: Position[],
  snapshots: DailySnapshot[],
): DisposalEntry[] {
  return positions
    .flatMap((position) =>
      position.disposals.map((disposal) => ({
        disposal,
        holding: position.holding,
        realisedGain: calculateRealisedGain(position, disposal, snapshots),
      })),
    )
    .sort((first, second) => descending(first.disposal.date, second.disposal.date));
}

function sumKnownGains(entries: DisposalEntry[]): MinorUnits | null {
  const gains = entries.flatMap(({ realisedGain }) => realisedGain ?? []);
  return gains.length > 0 ? sum(gains) : null;
}

/** Returns one total per currency. Amounts in different currencies are never added. */
export function calculateDisposalTotals(entries: DisposalEntry[]): DisposalTotal[] {
  return groups(entries, ({ disposal }) => disposal.currency).map(([currency, members]) => ({
    currency,
    proceeds: sum(members, ({ disposal }) => disposal.proceeds),
    realisedGain: sumKnownGains(members),
    giftedGain: sumKnownGains(members.filter(({ disposal }) => disposal.type === 'gifted')),
    lostGain: sumKnownGains(members.filter(({ disposal }) => disposal.type === 'lost')),
    unknownGainCount: members.filter(({ realisedGain }) => realisedGain === null).length,
  }));
}

/** Returns "2025" for a calendar year, or "2025/26" for a year that starts on another day. */
export function getYearLabel(date: CalendarDate, yearStart: YearStart): string {
  const calendarYear = Number(date.slice(0, 4));
  if (yearStart === '01-01') return String(calendarYear);
  const startYear = date.slice(5) >= yearStart ? calendarYear : calendarYear - 1;
  return `${startYear}/${String(startYear + 1).slice(-2)}`;
}

/** Groups `entries` by year, keeping their order. */
export function groupEntriesByYear(entries: DisposalEntry[], yearStart: YearStart): DisposalYear[] {
  return groups(entries, ({ disposal }) => getYearLabel(disposal.date, yearStart)).map(
    ([label, members]) => ({
      label,
      entries: members,
      totals: calculateDisposalTotals(members),
    }),
  );
}
