import { CURRENCIES } from '@/constants/currencies';
import { mapMetals, METALS } from '@/constants/metals';
import { calculateFineGrams } from '@/domain/fineWeight';
import { createEmptyLedger } from '@/domain/ledgerUpdates';
import { buildPositions, getAcquisitionDate } from '@/domain/positions';
import type { Ledger, LedgerRecords } from '@/types/ledger';
import type { DailySnapshot } from '@/types/spot';
import { addCalendarDays, getCalendarDate, getDayNumber, parseCalendarDate } from '@/utils/dates';
import { convertFromGrams, convertToMinorUnits } from '@/utils/units';
import { sum } from 'd3-array';
import { randomNormal } from 'd3-random';

import { getFakePrice, RATES_PER_USD } from '../fakeSpot';

const CACHED_QUOTE_AGE_MS = 2 * 60 * 60_000;

export type DailyPrices = Omit<DailySnapshot, 'totalValue' | 'fineOzt'>;

/**
 * Returns `dayCount` days of GBP prices that end yesterday: a random walk back from the fake
 * prices.
 */
export function generateDailyPrices(
  dayCount: number,
  now: Date,
  getRandom: () => number,
): DailyPrices[] {
  const getPriceFactor = randomNormal.source(getRandom)(0.9994, 0.007);
  const getRateFactor = randomNormal.source(getRandom)(1, 0.01);
  let spot = mapMetals((metal) => getFakePrice(metal, 'GBP'));
  const days: DailyPrices[] = [];
  for (let dayOffset = 1; dayOffset <= dayCount; dayOffset++) {
    const date = addCalendarDays(getCalendarDate(now), -dayOffset);
    spot = mapMetals((metal) => Number((spot[metal] * getPriceFactor()).toFixed(2)));
    const rates = CURRENCIES.map((currency) => [
      currency,
      (RATES_PER_USD[currency] / RATES_PER_USD.GBP) * getRateFactor(),
    ]);
    const fx = { ...Object.fromEntries(rates), GBP: 1 };
    days.push({
      date,
      recordedAt: parseCalendarDate(date).toISOString(),
      currency: 'GBP',
      spot,
      fx,
    });
  }
  return days.reverse();
}

function buildSnapshots(records: LedgerRecords, days: DailyPrices[]): DailySnapshot[] {
  const firstDayNumber = getDayNumber(days[0].date);
  const dailyChanges = days.map(() => mapMetals(() => 0));
  for (const position of buildPositions(
    records,
    mapMetals(() => null),
  )) {
    const { holding, disposals } = position;
    const pieceOzt = convertFromGrams(calculateFineGrams(holding, 1), 'ozt');
    const movements = [
      { date: getAcquisitionDate(position), quantity: holding.quantity },
      ...disposals.map(({ date, quantity }) => ({ date, quantity: -quantity })),
    ];
    for (const { date, quantity } of movements) {
      dailyChanges[getDayNumber(date) - firstDayNumber][holding.metal] += quantity * pieceOzt;
    }
  }

  let fineOzt = mapMetals(() => 0);
  return days.map((day, index) => {
    fineOzt = mapMetals((metal) => Math.max(0, fineOzt[metal] + dailyChanges[index][metal]));
    const totalValue = convertToMinorUnits(
      sum(METALS, (metal) => fineOzt[metal] * (day.spot[metal] ?? 0)),
    );
    return { ...day, totalValue, fineOzt };
  });
}

/** Completes `records`, all dated within `days`, with daily snapshots and quotes two hours old. */
export function buildLedgerWithHistory(
  records: LedgerRecords,
  days: DailyPrices[],
  now: Date,
): Ledger {
  const fetchedAt = new Date(now.getTime() - CACHED_QUOTE_AGE_MS).toISOString();
  return {
    ...createEmptyLedger('GBP'),
    ...records,
    snapshots: buildSnapshots(records, days),
    quotes: METALS.map((metal) => ({
      metal,
      currency: 'GBP',
      price: getFakePrice(metal, 'GBP'),
      fetchedAt,
    })),
  };
}
