import { sum } from 'd3-array';

import { mapMetals, METALS, type Metal } from '@/constants/metals';
import type { MinorUnits } from '@/types/primitives';

import type { Position } from './positions';

export interface MetalTotal {
  holdingCount: number;
  pieceCount: number;
  fineGrams: number;
  /** Null when the metal is held and has no price. */
  meltValue: MinorUnits | null;
}

export interface Totals {
  byMetal: Record<Metal, MetalTotal>;
  heldMetals: Metal[];
  /** Held metals that have no price. */
  unpricedMetals: Metal[];
  holdingCount: number;
  pieceCount: number;
  /** The melt value of the metals that have a price. */
  pricedValue: MinorUnits;
  /** Null, displayed as "Incomplete", when `unpricedMetals` is not empty. */
  meltValue: MinorUnits | null;
}

/** Sums the held pieces of `positions`. Each total is a sum of rounded row values. */
export function calculateTotals(positions: Position[]): Totals {
  const byMetal = mapMetals<MetalTotal>(() => ({
    holdingCount: 0,
    pieceCount: 0,
    fineGrams: 0,
    meltValue: 0,
  }));
  for (const { holding, heldQuantity, fineGrams, meltValue } of positions) {
    if (heldQuantity === 0) continue;
    const total = byMetal[holding.metal];
    total.holdingCount += 1;
    total.pieceCount += heldQuantity;
    total.fineGrams += fineGrams;
    total.meltValue =
      total.meltValue === null || meltValue === null ? null : total.meltValue + meltValue;
  }

  const metalTotals = Object.values(byMetal);
  const unpricedMetals = METALS.filter((metal) => byMetal[metal].meltValue === null);
  const pricedValue = sum(metalTotals, (total) => total.meltValue);
  return {
    byMetal,
    heldMetals: METALS.filter((metal) => byMetal[metal].holdingCount > 0),
    unpricedMetals,
    holdingCount: sum(metalTotals, (total) => total.holdingCount),
    pieceCount: sum(metalTotals, (total) => total.pieceCount),
    pricedValue,
    meltValue: unpricedMetals.length > 0 ? null : pricedValue,
  };
}
