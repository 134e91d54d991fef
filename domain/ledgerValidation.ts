import { rollup } from 'd3-array';
import { z } from 'zod';

import { MAX_HOLDING_COUNT } from '@/constants/limits';
import { ledgerSchema, type Ledger } from '@/types/ledger';
import { UserFacingError } from '@/utils/errors';

import { countDisposedPieces } from './positions';

const compiledSchema = z.compile(ledgerSchema);

function assertUnique(values: string[], fieldName: string): void {
  if (new Set(values).size !== values.length) {
    throw new RangeError(`${fieldName} has a duplicate value`);
  }
}

function assertIntegrity({ holdings, purchases, disposals, snapshots, quotes }: Ledger): void {
  if (holdings.length > MAX_HOLDING_COUNT) {
    throw new UserFacingError('A ledger can have 20,000 holdings at most.');
  }
  assertUnique(
    holdings.map(({ id }) => id),
    'holding.id',
  );
  assertUnique(
    purchases.map(({ holdingId }) => holdingId),
    'purchase.holdingId',
  );
  assertUnique(
    disposals.map(({ id }) => id),
    'disposal.id',
  );
  assertUnique(
    quotes.map(({ metal }) => metal),
    'quote.metal',
  );

  const quantitiesById = new Map(holdings.map(({ id, quantity }) => [id, quantity]));
  for (const { id, holdingId } of purchases) {
    if (!quantitiesById.has(holdingId)) {
      throw new RangeError(`purchase ${id} references missing holding ${holdingId}`);
    }
  }
  const disposedQuantities = rollup(disposals, countDisposedPieces, ({ holdingId }) => holdingId);
  for (const [holdingId, disposedQuantity] of disposedQuantities) {
    const quantity = quantitiesById.get(holdingId) ?? 0;
    if (disposedQuantity > quantity) {
      throw new RangeError(
        `disposedQuantity ${disposedQuantity} exceeds quantity ${quantity} of holding ${holdingId}`,
      );
    }
  }
  if (snapshots.some(({ date }, index) => index > 0 && date <= snapshots[index - 1].date)) {
    throw new RangeError('snapshots are not in strictly ascending date order');
  }
}

/** Validates data from storage or a backup. Throws if a record or a reference is invalid. */
export function parseLedger(data: unknown): Ledger {
  const ledger = compiledSchema.parse(data);
  assertIntegrity(ledger);
  return ledger;
}

function getNewRecords<Item>(previousRecords: Item[], nextRecords: Item[]): Item[] {
  if (previousRecords === nextRecords) return [];
  const knownRecords = new Set(previousRecords);
  return nextRecords.filter((record) => !knownRecords.has(record));
}

/**
 * Throws if `parseLedger` would refuse `next`. Records shared with the valid `previous` are
 * skipped.
 */
export function assertValidUpdate(previous: Ledger, next: Ledger): void {
  assertIntegrity(next);
  compiledSchema.parse({
    holdings: getNewRecords(previous.holdings, next.holdings),
    purchases: getNewRecords(previous.purchases, next.purchases),
    disposals: getNewRecords(previous.disposals, next.disposals),
    snapshots: getNewRecords(previous.snapshots, next.snapshots),
    quotes: next.quotes,
    settings: next.settings,
  });
}
