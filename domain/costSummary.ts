import { ascending } from 'd3-array';

import type { Currency } from '@/constants/currencies';
import type { CalendarDate, MinorUnits } from '@/types/primitives';
import type { DailySnapshot } from '@/types/spot';
import { convertToMajorUnits } from '@/utils/units';

import { calculateChange, type Change } from './change';
import { calculateCostBasis, calculateHeldCost, convertCost } from './cost';
import type { TimePoint } from './history';
import { getAcquisitionDate, type Position } from './positions';

/** The figures cover the held pieces whose cost is known, and are null if there are none. */
export interface CostSummary {
  cost: MinorUnits | null;
  /** In major units. */
  costPerFineGram: number | null;
  change: Change | null;
  missingPurchaseCount: number;
  missingRateCount: number;
}

export function summarizeCost(
  positions: Position[],
  currency: Currency,
  snapshots: DailySnapshot[],
): CostSummary {
  let cost: MinorUnits | null = null;
  let meltValue: MinorUnits | null = 0;
  let fineGrams = 0;
  const omissions = { missingPurchaseCount: 0, missingRateCount: 0 };
  for (const position of positions) {
    if (position.heldQuantity === 0) continue;
    const heldCost = calculateHeldCost(position, currency, snapshots);
    if (heldCost === null) {
      omissions[position.purchase ? 'missingRateCount' : 'missingPurchaseCount'] += 1;
      continue;
    }
    cost = (cost ?? 0) + heldCost;
    fineGrams += position.fineGrams;
    meltValue =
      meltValue === null || position.meltValue === null ? null : meltValue + position.meltValue;
  }
  return {
    cost,
    costPerFineGram: cost !== null && fineGrams > 0 ? convertToMajorUnits(cost) / fineGrams : null,
    change: cost !== null && meltValue !== null ? calculateChange(cost, meltValue, currency) : null,
    ...omissions,
  };
}

export interface CostStep extends TimePoint {
  hasPurchase: boolean;
}

/**
 * Returns the cost of the pieces held after each day with a purchase or a disposal, in date order.
 */
export function buildCostSteps(
  positions: Position[],
  currency: Currency,
  snapshots: DailySnapshot[],
): CostStep[] {
  const changesByDate = new Map<CalendarDate, MinorUnits>();
  const purchaseDates = new Set<CalendarDate>();

  function addChange(date: CalendarDate, amount: MinorUnits): void {
    changesByDate.set(date, (changesByDate.get(date) ?? 0) + amount);
  }

  for (const position of positions) {
    const cost = position.purchase && convertCost(position.purchase, currency, snapshots);
    if (cost === null) continue;
    const acquisitionDate = getAcquisitionDate(position);
    purchaseDates.add(acquisitionDate);
    addChange(acquisitionDate, cost);
    for (const disposal of position.disposals) {
      addChange(
        disposal.date,
        -(calculateCostBasis(position, { ...disposal, currency }, snapshots) ?? 0),
      );
    }
  }

  let heldCost = 0;
  return [...changesByDate]
    .sort((first, second) => ascending(first[0], second[0]))
    .map(([date, change]) => {
      heldCost += change;
      return { date, value: heldCost, hasPurchase: purchaseDates.has(date) };
    });
}

/**
 * Returns the steps from `startDate` to `endDate`, with a step added at each end to span the range.
 */
export function clipCostSteps(
  steps: CostStep[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): CostStep[] {
  const innerSteps = steps.filter(({ date }) => date >= startDate && date <= endDate);
  const [startStep, endStep] = [startDate, endDate].map((date) => ({
    date,
    value: steps.findLast((step) => step.date <= date)?.value ?? null,
    hasPurchase: false,
  }));
  return [startStep, ...innerSteps, endStep];
}
