import MurmurHash3 from 'imurmurhash';

import type { SheetRow } from './sheet';
import type { Table } from './table';

/** Two seeds give 64 bits, which keeps the rows of a full ledger distinct. */
const HASH_SEEDS = [1, 2];

/**
 * Returns a function that gives each row of `table`, taken in order, its `importHash`. Identical rows
 * are numbered, so each is its own holding. A known export's unmapped columns are left out, because
 * they hold market values that change with every export.
 */
export function createRowHasher({ format, defaultMapping }: Table): (row: SheetRow) => string {
  const mappedIndexes = Object.values(defaultMapping);
  const occurrenceCounts = new Map<string, number>();
  return ({ cells }) => {
    const identifyingCells = format ? mappedIndexes.map((index) => cells[index]) : cells;
    const text = identifyingCells.join('\t').trim();
    const digest = HASH_SEEDS.map((seed) => new MurmurHash3(text, seed).result().toString(16)).join(
      '-',
    );
    const occurrenceCount = (occurrenceCounts.get(digest) ?? 0) + 1;
    occurrenceCounts.set(digest, occurrenceCount);
    return `${digest}-${occurrenceCount}`;
  };
}
