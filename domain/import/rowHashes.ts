import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { SheetRow } from './sheet';
import type { Table } from './table';

const HASH_BYTE_COUNT = 8;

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
    const digest = bytesToHex(
      sha256(utf8ToBytes(identifyingCells.join('\t').trim())).subarray(0, HASH_BYTE_COUNT),
    );
    const occurrenceCount = (occurrenceCounts.get(digest) ?? 0) + 1;
    occurrenceCounts.set(digest, occurrenceCount);
    return `${digest}-${occurrenceCount}`;
  };
}
