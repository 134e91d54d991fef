import type { Currency } from '@/constants/currencies';
import type { Disposal } from '@/types/disposal';
import type { MinorUnits } from '@/types/primitives';
import type { Purchase } from '@/types/purchase';
import type { DailySnapshot } from '@/types/spot';

import { findRateOnDate } from './exchangeRates';
import { countDisposedPieces, type Position } from './positions';

/** Returns the cost of the whole lot in the purchase's currency. */
export function calculateCost(purchase: Pick<Purchase, 'price' | 'postage' | 'vat'>): MinorUnits {
  return purchase.price + purchase.postage + purchase.vat;
}

/** Returns the cost of the whole lot in `currency` at the rate of the purchase date, or null. */
export function convertCost(
  purchase: Purchase,
  currency: Currency,
  snapshots: DailySnapshot[],
): MinorUnits | null {
  if (purchase.currency === currency) return calculateCost(purchase);
  const rate = purchase.date
    ? findRateOnDate(snapshots, purchase.date, purchase.currency, currency)
    : null;
  if (rate !== null) return Math.round(calculateCost(purchase) * rate);
  return purchase.convertedCost?.currency === currency ? purchase.convertedCost.amount : null;
}

/** Returns the part of `amount` that falls to the first `pieceCount` of `quantity` pieces. */
export function prorateAmount(
  amount: MinorUnits,
  pieceCount: number,
  quantity: number,
): MinorUnits {
  return Math.round(amount * (pieceCount / quantity));
}

/**
 * Returns the cost of `pieceCount` pieces from `startIndex`. It is a difference of rounded
 * cumulative costs, so the shares of a lot add up to its cost exactly.
 */
function calculateCostShare(
  { holding, purchase }: Position,
  { startIndex, pieceCount }: { startIndex: number; pieceCount: number },
  currency: Currency,
  snapshots: DailySnapshot[],
): MinorUnits | null {
  const cost = purchase && convertCost(purchase, currency, snapshots);
  if (cost === null) return null;
  return (
    prorateAmount(cost, startIndex + pieceCount, holding.quantity) -
    prorateAmount(cost, startIndex, holding.quantity)
  );
}

/**
 * Returns the held pieces' share of the cost in `currency`, or null without a purchase or a rate.
 */
export function calculateHeldCost(
  position: Position,
  currency: Currency,
  snapshots: DailySnapshot[],
): MinorUnits | null {
  const pieceCount = position.heldQuantity;
  const startIndex = position.holding.quantity - pieceCount;
  return calculateCostShare(position, { startIndex, pieceCount }, currency, snapshots);
}

/**
 * Returns the share of the cost of `disposal`, one of `position.disposals`, in its own currency.
 */
export function calculateCostBasis(
  position: Position,
  disposal: Disposal,
  snapshots: DailySnapshot[],
): MinorUnits | null {
  const disposalIndex = position.disposals.findIndex(({ id }) => id === disposal.id);
  if (disposalIndex === -1) {
    throw new RangeError(
      `disposal ${disposal.id} does not belong to holding ${position.holding.id}`,
    );
  }
  const startIndex = countDisposedPieces(position.disposals.slice(0, disposalIndex));
  return calculateCostShare(
    position,
    { startIndex, pieceCount: disposal.quantity },
    disposal.currency,
    snapshots,
  );
}

/**
 * Returns proceeds minus cost basis in the disposal's currency, or null if the basis is unknown.
 */
export function calculateRealisedGain(
  position: Position,
  disposal: Disposal,
  snapshots: DailySnapshot[],
): MinorUnits | null {
  const costBasis = calculateCostBasis(position, disposal, snapshots);
  return costBasis === null ? null : disposal.proceeds - costBasis;
}
