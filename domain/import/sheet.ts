/** A number comes only from an xlsx numeric cell, so it needs no number format. Text is trimmed. */
export type Cell = string | number;

export interface SheetRow {
  lineNumber: number;
  cells: Cell[];
  /** The heading row above it, such as "Silver" or "Sold". */
  section?: string;
}

export interface Sheet {
  name: string;
  /** Empty rows are omitted. */
  rows: SheetRow[];
}

export function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}

/** Skips one row. `message` is the reason that the user sees. */
export class SkippedRowError extends Error {
  override name = 'SkippedRowError';
}
