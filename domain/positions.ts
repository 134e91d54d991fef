import { ascending, rollups } from 'd3-array';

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
  let pieceCount = 0;
  for (const { quantity } of disposals) pieceCount += quantity;
  return pieceCount;
}

/**
 * Orders by date and then by id, so that each disposal's cost share is independent of storage
 * order.
 */
export function sortDisposals(disposals: Disposal[]): Disposal[] {
  return [...disposals].sort(
    (first, second) => ascending(first.date, second.date) || ascending(first.id, second.id),
  );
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
  const disposalsByHoldingId = new Map(
    rollups(records.disposals, sortDisposals, (disposal) => disposal.holdingId),
  );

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

/**
 * Returns the purchase date. Without one, returns the date on which the holding was created, or
 * that of its first disposal if that is earlier.
 */
export function getAcquisitionDate({ holding, purchase, disposals }: Position): CalendarDate {
  if (purchase?.date) return purchase.date;
  const creationDate = getCalendarDate(holding.createdAt);
  return disposals.length > 0 && disposals[0].date < creationDate
    ? disposals[0].date
    : creationDate;
}
