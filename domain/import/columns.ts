import type { Currency } from '@/constants/currencies';
import { normalizeSearchText } from '@/utils/text';

import { findCurrencyCandidates } from './cells/currency';
import { findWeightUnit, type SheetWeightUnit } from './cells/weightUnit';
import { MAPPABLE_FIELD_NAMES, MAPPABLE_FIELDS, type MappableField, type Mapping } from './fields';

/** Whether a figure is for one piece or for the whole row. */
export type Basis = 'each' | 'total';

/** A column, with whatever its header says about its cells. */
export interface Column {
  header: string;
  /** The name to look up in `MAPPABLE_FIELDS`: "Total weight (g)" gives "weight". */
  name?: string;
  unit?: SheetWeightUnit;
  currencies?: Currency[];
  basis?: Basis;
}

const EACH_WORDS = /\b(each|ea|(per )?unit|per (piece|coin|item|bar)|pro stuck)\b/;
const TOTAL_WORDS = /\b(total|lot)\b/;
const QUALIFIER_WORDS =
  /\b(in|per|troy|t|g|gm|gms|grams?|grammes?|kg|ozt?|toz|ounces?|dwt|gbp|eur|usd|cad|aud|chf|us|ca|au|a|c)\b/g;

function getHeaderWords(header: string): string {
  const spacedHeader = header.replace(/([a-z])([A-Z])/g, '$1 $2');
  return normalizeSearchText(spacedHeader)
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

export function describeColumn(header: string): Column {
  const words = getHeaderWords(header);
  const column: Column = {
    header,
    name: getHeaderName(header),
    unit: findWeightUnit(words),
    currencies: findCurrencyCandidates(header),
  };
  if (/\b(agw|asw|apw)\b/.test(words)) column.unit ??= 'ozt';
  if (EACH_WORDS.test(words)) column.basis = 'each';
  else if (TOTAL_WORDS.test(words)) column.basis = 'total';
  return column;
}

function getHeaderName(header: string): string {
  const words = getHeaderWords(header);
  if (MAPPABLE_FIELDS.weightUnit.headers.split(', ').includes(words)) return words;
  // A rate, such as "VAT %", is not an amount.
  if (header.includes('%') && /vat|tax/.test(words)) return '';
  // Without a unit, "Fine" is a fineness.
  if (words === 'fine') return 'fineness';
  const name = words
    .replace(EACH_WORDS, '')
    .replace(TOTAL_WORDS, '')
    .replace(QUALIFIER_WORDS, '')
    .replace(/ +/g, ' ')
    .trim();
  // "Grams" and "Quantity (oz)" are weights.
  const isUnitOnly =
    ['', 'quantity', 'qty', 'amount'].includes(name) &&
    findWeightUnit(words) !== undefined &&
    !findCurrencyCandidates(header);
  return isUnitOnly ? 'weight' : name;
}

/** Returns the indexes of the columns whose header names `field`, most specific first. */
export function findMatchingColumns(columns: Column[], field: MappableField): number[] {
  const names = MAPPABLE_FIELDS[field].headers.split(', ');
  const ranks = columns.map(({ name = '' }) => names.indexOf(name));
  return (
    [...columns.keys()]
      .filter((index) => ranks[index] !== -1)
      .sort((first, second) => ranks[first] - ranks[second])
      // "Price per oz" is a rate, not what was paid.
      .filter((index) => field !== 'price' || !columns[index].unit)
  );
}

export function mapColumns(columns: Column[]): Mapping {
  const mapping: Mapping = {};
  for (const field of MAPPABLE_FIELD_NAMES) {
    const columnIndex = findMatchingColumns(columns, field).find(
      (index) => !Object.values(mapping).includes(index),
    );
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  return mapping;
}

/** Returns `mapping` with the column at `columnIndex` mapped only to `field`, or to nothing. */
export function remapColumn(
  mapping: Mapping,
  columnIndex: number,
  field: MappableField | null,
): Mapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(
    field === null ? otherEntries : [...otherEntries, [field, columnIndex]],
  );
}
