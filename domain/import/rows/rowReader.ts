import type { Currency } from '@/constants/currencies';
import type { CalendarDate } from '@/types/primitives';

import { unescapeCsvText } from '../../export/csv';
import type { Column } from '../columns';
import type { Field, Mapping } from '../fields';
import type { QuestionLog } from '../questions';
import { SkippedRowError, type Cell, type SheetRow } from '../sheet';
import type { Table } from '../table';

const PLACEHOLDER = /^([£$€]?\s*[-–—?]+|n\/?a|none|null|unknown|free|gift|incl\.?|included)$/i;

/** State shared by every row of one reading of a table. */
export interface TableContext {
  table: Table;
  mapping: Mapping;
  today: CalendarDate;
  displayCurrency: Currency;
  getAnswer: QuestionLog['getAnswer'];
  /** Caches the format that a column's cells establish; null if they establish none. */
  formatsByField: Map<Field, string | null>;
}

export interface Row extends Pick<SheetRow, 'cells' | 'section'> {
  context: TableContext;
}

const UNMAPPED_COLUMN: Column = { header: '' };

export function getColumn({ context }: Row, field: Field): Column {
  const index = context.mapping[field];
  return index === undefined ? UNMAPPED_COLUMN : context.table.columns[index];
}

function getCell({ cells, context }: Row, field: Field): Cell {
  const index = context.mapping[field];
  return index === undefined ? '' : (cells[index] ?? '');
}

/** Returns free text, or undefined for an empty cell. */
export function readText(row: Row, field: Field): string | undefined {
  const cell = getCell(row, field);
  return cell === '' ? undefined : unescapeCsvText(String(cell));
}

/** Returns a cell to be parsed, or undefined if it is empty or a placeholder such as "n/a". */
export function readCell(row: Row, field: Field): Cell | undefined {
  const cell = getCell(row, field);
  return cell === '' || PLACEHOLDER.test(String(cell)) ? undefined : cell;
}

/** Skips the row, quoting the cell and its column before `problem`. */
export function rejectCell(row: Row, field: Field, problem: string): never {
  const excerpt = String(getCell(row, field)).slice(0, 60);
  throw new SkippedRowError(`“${excerpt}” under ${getColumn(row, field).header} ${problem}.`);
}
