import { greatest, mode } from 'd3-array';

import { MAX_HOLDING_COUNT, MAX_LABEL_LENGTH } from '@/constants/limits';
import { UserFacingError } from '@/utils/errors';

import { describeColumn, mapColumns, type Column } from './columns';
import type { Field, Mapping } from './fields';
import { findKnownFormat, getHeaderIndex, type KnownFormat } from './formats';
import type { Cell, Sheet, SheetRow } from './sheet';
import { HOLDING_HEADERS } from '../export/holdingsCsv';

export const HEADER_SEARCH_ROW_COUNT = 30;

const MAX_COLUMN_COUNT = 200;
const TOTAL_LABEL =
  /^((grand|gold|silver|platinum|palladium) |sub-?)?(totals?|sum|summe|gesamt)( (gold|silver|platinum|palladium|value|cost))?:?$/i;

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
  return Object.keys(mapColumns(headers)).length + filledCount / (MAX_COLUMN_COUNT + 1);
}

/** True for a comment, a total or a repeated header. */
function isAnnotationRow({ cells }: SheetRow, headers: string[]): boolean {
  const filledCells = cells.filter((cell) => cell !== '');
  const firstText = String(filledCells[0]);
  const isComment = firstText.startsWith(filledCells.length === 1 ? '#' : '# ');
  return (
    isComment ||
    TOTAL_LABEL.test(firstText) ||
    headers.every((header, index) => header === cells[index])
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

function buildTable({ name, rows }: Sheet): Table {
  const headerRow =
    greatest(rows.slice(0, HEADER_SEARCH_ROW_COUNT), ({ cells }) => scoreHeaderRow(cells)) ??
    rows[0];
  const headers = getHeaders(headerRow.cells);
  const format = findKnownFormat(headers);
  // A row with a Cupel id is a holding, even if its name is "Total".
  const idColumnIndex = getHeaderIndex(headers, HOLDING_HEADERS.holdingId);
  const dataRows = rows
    .slice(rows.indexOf(headerRow) + 1)
    .filter((row) => row.cells[idColumnIndex] || !isAnnotationRow(row, headers));
  return {
    name,
    rows: dataRows,
    expectedCellCount: Math.max(
      headerRow.cells.length,
      mode(dataRows, ({ cells }) => (cells.at(-1) === '' ? cells.length : 0)) ?? 0,
    ),
    format,
    ...(format
      ? applyFormat(format, headers)
      : { columns: headers.map(describeColumn), defaultMapping: mapColumns(headers) }),
  };
}

/** Returns the table of each sheet that has rows under a header. */
export function findTables(sheets: Sheet[]): Table[] {
  const tables = sheets.map(buildTable).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0)
    throw new UserFacingError('This file has no rows under its column headings.');
  if (tables.some(({ rows }) => rows.length > MAX_HOLDING_COUNT)) {
    throw new UserFacingError(
      'This file has too many rows. A ledger can have 20,000 holdings at most.',
    );
  }
  return tables;
}
