import { ascending, group } from 'd3-array';

import type { Metal } from '@/constants/metals';
import type { Disposal } from '@/types/disposal';
import type { Holding } from '@/types/holding';
import type { LedgerRecords } from '@/types/ledger';
import type { CalendarDate, MinorUnits } from '@/types/primitives';
import type { Purchase } from '@/types/purchase';
import { getCalendarDate } from '@/utils/dates';

import { calculateFineGrams, calculateMeltValue } from './fineWeight';

export type HoldingStatus = 'held' | 'partlyDisposed' | 'disposed';

/** A holding joined with its purchase and disposals, and the figures derived from them. */
export interface Position {
  holding: Holding;
  purchase: Purchase | null;
  /** In ascending date order. */
  disposals: Disposal[];
  heldQuantity: number;
  status: HoldingStatus;
  /** Of the held pieces, as is `meltValue`. */
  fineGrams: number;
  /** Null when the metal has no price. */
  meltValue: MinorUnits | null;
}

export function countDisposedPieces(disposals: Disposal[]): number {
  return disposals.reduce((pieceCount, disposal) => pieceCount + disposal.quantity, 0);
}

function getStatus(heldQuantity: number, acquiredQuantity: number): HoldingStatus {
  if (heldQuantity === acquiredQuantity) return 'held';
  return heldQuantity === 0 ? 'disposed' : 'partlyDisposed';
}

/** Returns one position per holding, in the order of `records.holdings`, valued at `prices`. */
export function buildPositions(
  records: LedgerRecords,
  prices: Record<Metal, { price: number } | null>,
): Position[] {
  const purchasesByHoldingId = new Map<string, Purchase>();
  for (const purchase of records.purchases) purchasesByHoldingId.set(purchase.holdingId, purchase);
  const sortedDisposals = [...records.disposals].sort((first, second) =>
    ascending(first.date, second.date),
  );
  const disposalsByHoldingId = group(sortedDisposals, (disposal) => disposal.holdingId);

  return records.holdings.map((holding) => {
    const disposals = disposalsByHoldingId.get(holding.id) ?? [];
    const heldQuantity = holding.quantity - countDisposedPieces(disposals);
    const fineGrams = calculateFineGrams(holding, heldQuantity);
    const quote = prices[holding.metal];
    return {
      holding,
      purchase: purchasesByHoldingId.get(holding.id) ?? null,
      disposals,
      heldQuantity,
      status: getStatus(heldQuantity, holding.quantity),
      fineGrams,
      meltValue: quote && calculateMeltValue(fineGrams, quote.price),
    };
  });
}

/** Returns the purchase date, or else the date on which the holding was created. */
export function getAcquisitionDate({ holding, purchase }: Position): CalendarDate {
  return purchase?.date ?? getCalendarDate(holding.createdAt);
}
