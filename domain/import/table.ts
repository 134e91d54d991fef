import { greatest, mode } from 'd3-array';

import { MAX_HOLDING_COUNT, MAX_LABEL_LENGTH } from '@/constants/limits';
import { UserFacingError } from '@/utils/errors';
import { joinDetails } from '@/utils/text';

import { describeColumn, mapColumns, type Column } from './columns';
import { selectDataRows } from './dataRows';
import type { Field, Mapping } from './fields';
import { findKnownFormat, getHeaderIndex, type KnownFormat } from './formats';
import type { Cell, Sheet, SheetRow } from './sheet';

export const HEADER_SEARCH_ROW_COUNT = 30;

const MAX_COLUMN_COUNT = 200;
/** A later row with this many recognised headers starts another table. */
const MIN_HEADER_SCORE = 3;

export interface Table {
  name: string;
  columns: Column[];
  rows: SheetRow[];
  /** The cell count of the header, or a greater one if most rows end in extra delimiters. */
  expectedCellCount: number;
  format: KnownFormat | undefined;
  defaultMapping: Mapping;
}

function getHeaders(cells: Cell[]): string[] {
  return cells.slice(0, MAX_COLUMN_COUNT).map((cell) => String(cell).slice(0, MAX_LABEL_LENGTH));
}

/** Counts recognised headers. The count of filled cells adds a fraction that only breaks ties. */
export function scoreHeaderRow(cells: Cell[]): number {
  const headers = getHeaders(cells);
  const filledCount = headers.filter((header) => header !== '').length;
  return (
    Object.keys(mapColumns(headers.map(describeColumn))).length +
    filledCount / (MAX_COLUMN_COUNT + 1)
  );
}

function applyFormat(
  format: KnownFormat,
  headers: string[],
): Pick<Table, 'columns' | 'defaultMapping'> {
  const columns = headers.map(describeColumn);
  const defaultMapping: Mapping = {};
  for (const [field, { header, ...hints }] of Object.entries(format.columns)) {
    const index = getHeaderIndex(headers, header);
    if (index === -1) continue;
    defaultMapping[field as Field] = index;
    columns[index] = { ...columns[index], ...hints };
  }
  return { columns, defaultMapping };
}

/**
 * Splits `rows` at each header that differs from the one before it. Each part starts with its
 * header.
 */
function splitAtHeaders(rows: SheetRow[]): SheetRow[][] {
  const firstHeaderRow =
    greatest(rows.slice(0, HEADER_SEARCH_ROW_COUNT), ({ cells }) =>
      Math.min(scoreHeaderRow(cells), MIN_HEADER_SCORE),
    ) ?? rows[0];
  const parts = [[firstHeaderRow]];
  for (const row of rows.slice(rows.indexOf(firstHeaderRow) + 1)) {
    const currentPart = parts[parts.length - 1];
    const text = row.cells.join();
    const isNewHeader =
      !/\d/.test(text) &&
      text !== currentPart[0].cells.join() &&
      scoreHeaderRow(row.cells) >= MIN_HEADER_SCORE;
    if (isNewHeader) parts.push([row]);
    else currentPart.push(row);
  }
  return parts;
}

function buildTable(name: string, [headerRow, ...rows]: SheetRow[]): Table {
  const headers = getHeaders(headerRow.cells);
  const format = findKnownFormat(headers);
  const columns = headers.map(describeColumn);
  const dataRows = selectDataRows(rows, headers);
  return {
    name,
    rows: dataRows,
    expectedCellCount: Math.max(
      headerRow.cells.length,
      mode(dataRows, ({ cells }) => (cells.at(-1) === '' ? cells.length : 0)) ?? 0,
    ),
    format,
    ...(format ? applyFormat(format, headers) : { columns, defaultMapping: mapColumns(columns) }),
  };
}

/** Returns every table that has rows under its header. */
export function findTables(sheets: Sheet[]): Table[] {
  const tables = sheets
    .flatMap(({ name, rows }) =>
      splitAtHeaders(rows).map((part, _index, parts) =>
        buildTable(
          joinDetails([name, parts.length > 1 && `From line ${part[0].lineNumber}`]),
          part,
        ),
      ),
    )
    .filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) {
    throw new UserFacingError('This file has no rows under its column headings.');
  }
  if (tables.some(({ rows }) => rows.length > MAX_HOLDING_COUNT)) {
    throw new UserFacingError(
      'This file has too many rows. A ledger can have 20,000 holdings at most.',
    );
  }
  return tables;
}
