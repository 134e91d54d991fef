import MurmurHash3 from 'imurmurhash';

import type { Field } from './fields';
import type { SheetRow } from './sheet';
import type { Table } from './table';

/** Two seeds give 64 bits, which keeps the rows of a full ledger distinct. */
const HASH_SEEDS = [1, 2];

const IDENTIFYING_FIELDS: Field[] = [
  'holdingId',
  'name',
  'metal',
  'quantity',
  'grossWeight',
  'fineWeight',
  'fineSilverWeight',
  'purity',
  'year',
  'serialNumber',
  'purchaseDate',
  'dealer',
];

/**
 * Returns a function that gives each row of `table`, taken in order, its `importHash`. Identical
 * rows are numbered, so each is its own holding. Market values are left out, because they change
 * between exports, as does a price that another app converts. Stored hashes depend on this
 * definition.
 */
export function createRowHasher({ format, defaultMapping }: Table): (row: SheetRow) => string {
  const fields: Field[] = format ? IDENTIFYING_FIELDS : [...IDENTIFYING_FIELDS, 'price'];
  const mappedIndexes = fields.flatMap((field) => defaultMapping[field] ?? []);
  const occurrenceCounts = new Map<string, number>();
  return ({ cells }) => {
    const identifyingCells =
      defaultMapping.name === undefined ? cells : mappedIndexes.map((index) => cells[index]);
    const text = identifyingCells.join('\t').trim();
    const digest = HASH_SEEDS.map((seed) => new MurmurHash3(text, seed).result().toString(16)).join(
      '-',
    );
    const occurrenceCount = (occurrenceCounts.get(digest) ?? 0) + 1;
    occurrenceCounts.set(digest, occurrenceCount);
    return `${digest}-${occurrenceCount}`;
  };
}
