import type { Currency } from '@/constants/currencies';
import type { Ledger } from '@/types/ledger';

import { calculateChange, type Change } from './change';
import { calculateHeldCost } from './cost';
import { calculateMeltValue } from './fineWeight';
import type { Position } from './positions';
import { resolvePrices } from './prices';

function calculateChangeInCurrency(
  position: Position,
  { quotes, snapshots }: Ledger,
  currency: Currency,
): Change | null {
  const heldCost = calculateHeldCost(position, currency, snapshots);
  const quote = resolvePrices(quotes, snapshots, currency)[position.holding.metal];
  if (heldCost === null || quote === null) return null;
  return calculateChange(heldCost, calculateMeltValue(position.fineGrams, quote.price), currency);
}

/**
 * Returns the held pieces' melt value minus their share of the cost. The result is in the display
 * currency, or in the purchase's currency if the purchase date has no exchange rate.
 */
export function calculateChangeSincePurchase(position: Position, ledger: Ledger): Change | null {
  if (!position.purchase || position.heldQuantity === 0) return null;
  return (
    calculateChangeInCurrency(position, ledger, ledger.settings.currency) ??
    calculateChangeInCurrency(position, ledger, position.purchase.currency)
  );
}
