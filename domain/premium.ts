import type { Holding, PieceWeight } from '@/types/holding';
import type { MinorUnits } from '@/types/primitives';
import type { Purchase } from '@/types/purchase';

import { calculateChange, type Change } from './change';
import { calculateCost } from './cost';
import { calculateFineGrams, calculateMeltValue } from './fineWeight';

/** Cost over melt value on the purchase date, in the purchase's currency. */
export interface Premium extends Change {
  meltAtPurchase: MinorUnits;
}

/** Returns the premium on the acquired quantity, or null without `spotAtPurchase`. */
export function calculatePremium(
  holding: PieceWeight & Pick<Holding, 'quantity'>,
  purchase: Omit<Purchase, 'id' | 'holdingId'> | null,
): Premium | null {
  if (purchase?.spotAtPurchase === undefined) return null;
  const fineGrams = calculateFineGrams(holding, holding.quantity);
  const meltAtPurchase = calculateMeltValue(fineGrams, purchase.spotAtPurchase);
  const { amount, percent, currency } = calculateChange(
    meltAtPurchase,
    calculateCost(purchase),
    purchase.currency,
  );
  return { amount, percent, currency, meltAtPurchase };
}
