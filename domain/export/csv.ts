import Papa from 'papaparse';

import type { MinorUnits } from '@/types/primitives';
import { convertToMajorUnits } from '@/utils/units';

/** Excel reads a CSV as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
const WEIGHT_DECIMAL_COUNT = 6;

/**
 * Text that a spreadsheet would evaluate, or would convert to a number and lose digits from.
 * Leading apostrophes are part of the pattern, so that adding one can always be reversed.
 */
const UNSAFE_TEXT = /^'*([=+\-@\t\r]|0\d+$|\d{12,}$)/;

/** Null and undefined are written as an empty cell. */
export type CsvCell = string | number | null | undefined;

export function buildCsv(headers: string[], rows: CsvCell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows], { escapeFormulae: UNSAFE_TEXT })}\r\n`;
}

/** Removes the apostrophe that `buildCsv` adds before unsafe text. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT.test(text) ? text.slice(1) : text;
}

export function buildAmountCell(amount: MinorUnits | null | undefined): CsvCell {
  return amount === null || amount === undefined ? null : convertToMajorUnits(amount);
}

export function buildWeightCell(weight: number): CsvCell {
  return Number(weight.toFixed(WEIGHT_DECIMAL_COUNT));
}
