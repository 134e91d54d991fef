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
  unit?: SheetWeightUnit;
  currencies?: Currency[];
  basis?: Basis;
}

const EACH_WORDS = /\b(each|ea|(per )?unit|per (piece|coin|item|bar))\b/;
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
    unit: findWeightUnit(words),
    currencies: findCurrencyCandidates(header),
  };
  if (/\b(agw|asw|apw)\b/.test(words)) column.unit ??= 'ozt';
  if (EACH_WORDS.test(words)) column.basis = 'each';
  else if (TOTAL_WORDS.test(words)) column.basis = 'total';
  return column;
}

/** Returns the name to look up in `MAPPABLE_FIELDS`: "Total weight (g)" gives "weight". */
function getHeaderName(header: string): string {
  const words = getHeaderWords(header);
  if (MAPPABLE_FIELDS.weightUnit.headers.split(', ').includes(words)) return words;
  // Without a unit, "Fine" is a fineness.
  if (words === 'fine') return 'fineness';
  const name = words
    .replace(EACH_WORDS, '')
    .replace(TOTAL_WORDS, '')
    .replace(QUALIFIER_WORDS, '')
    .replace(/ +/g, ' ')
    .trim();
  const isUnitOnly =
    name === '' && findWeightUnit(words) !== undefined && !findCurrencyCandidates(header);
  return isUnitOnly ? 'weight' : name;
}

export function mapColumns(headers: string[]): Mapping {
  const availableNames = headers.map(getHeaderName);
  const mapping: Mapping = {};
  for (const field of MAPPABLE_FIELD_NAMES) {
    const columnIndex = MAPPABLE_FIELDS[field].headers
      .split(', ')
      // "Price per oz" is a rate, not what was paid.
      .map((name) =>
        availableNames.findIndex(
          (candidate, index) =>
            candidate === name && !(field === 'price' && describeColumn(headers[index]).unit),
        ),
      )
      .find((index) => index !== -1);
    if (columnIndex === undefined) continue;
    mapping[field] = columnIndex;
    availableNames[columnIndex] = '';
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
