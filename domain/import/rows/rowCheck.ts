import { getHeaderIndex } from '../formats';
import { SkippedRowError, type Cell } from '../sheet';
import type { TableContext } from './rowReader';

const DISPOSAL_HEADER = /\b(sold|sale|sell|verkauf|dispos)/i;
const NEGATIVE_TEXT = /^(0|no|n|false|-)?$/i;

/** Returns the unmapped columns that repeat a mapped header or describe a sale. */
function findDoubtfulColumns({ table: { columns }, mapping }: TableContext): number[] {
  const mappedIndexes = Object.values(mapping);
  const mappedHeaders = columns
    .filter((_, index) => mappedIndexes.includes(index))
    .map(({ header }) => header);
  return [...columns.keys()].filter((index) => {
    const { header } = columns[index];
    const describesSale = DISPOSAL_HEADER.test(header) && mapping.heldQuantity === undefined;
    return !mappedIndexes.includes(index) && (mappedHeaders.includes(header) || describesSale);
  });
}

/**
 * Returns a function that skips a row that is misaligned or that its format excludes. Until the
 * user has confirmed the mapping, it also skips a row whose meaning an unread cell could change.
 */
export function createRowCheck(
  context: TableContext,
  isMappingConfirmed: boolean,
): (cells: Cell[]) => void {
  const { format, columns, expectedCellCount } = context.table;
  const headers = columns.map(({ header }) => header);
  const ruleIndex = format?.skipRule ? getHeaderIndex(headers, format.skipRule.header) : -1;
  const doubtfulIndexes = isMappingConfirmed ? [] : findDoubtfulColumns(context);

  return (cells) => {
    if (cells.length > expectedCellCount) {
      throw new SkippedRowError(
        'It has more cells than there are columns. Look for a comma in a number or a name.',
      );
    }
    const reason = format?.skipRule?.reasonsByText.get(String(cells[ruleIndex]).toLowerCase());
    if (reason) throw new SkippedRowError(reason);
    for (const index of doubtfulIndexes) {
      if (NEGATIVE_TEXT.test(String(cells[index] ?? ''))) continue;
      throw new SkippedRowError(
        `Column ${index + 1}, ${headers[index]}, isn't read and may record a sale or another piece. Check it under Columns.`,
      );
    }
  };
}
