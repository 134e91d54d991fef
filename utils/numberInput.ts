import type { MinorUnits } from '@/types/primitives';
import type { Region } from '@/types/region';
import type { ParseResult } from '@/types/result';

import { convertToMajorUnits, convertToMinorUnits } from './units';

const MAX_INPUT_LENGTH = 40;
const UNGROUPED_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_NUMBER = /^([1-9]\d*)([.,])(\d{3})$/;
/** Captures the integer digits, their grouping separator, and the digits after a different mark. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const INVALID_NUMBER: ParseResult<number> = {
  ok: false,
  message: 'Enter a number, using digits only.',
};

function describeAmbiguity(
  [, integerDigits, mark, fractionDigits]: string[],
  region: Region,
): string {
  const decimalSeparator = region.decimalSeparator;
  const wholeReading = `${integerDigits}${fractionDigits}`;
  const decimalReading = `${integerDigits}${decimalSeparator}${fractionDigits}`;
  return `${integerDigits}${mark}${fractionDigits} could mean ${wholeReading} or ${decimalReading}. Type the one you mean.`;
}

function parseUnsignedNumber(text: string, region: Region): ParseResult<number> {
  const ambiguousMatch = AMBIGUOUS_NUMBER.exec(text);
  if (ambiguousMatch?.[2] === region.groupingSeparator) {
    return { ok: false, message: describeAmbiguity(ambiguousMatch, region) };
  }
  if (UNGROUPED_NUMBER.test(text)) return { ok: true, value: Number(text.replace(',', '.')) };

  const groupedMatch = GROUPED_NUMBER.exec(text);
  if (!groupedMatch) return INVALID_NUMBER;
  const [, groupedDigits, , fractionDigits = ''] = groupedMatch;
  return { ok: true, value: Number(`${groupedDigits.replace(/\D/g, '')}.${fractionDigits}`) };
}

/**
 * Parses a typed number. A point or a comma is accepted as the decimal mark, because some keypads
 * have only one. Range checks, including the sign, belong to the schemas.
 */
export function parseNumberInput(input: string, region: Region): ParseResult<number> {
  const text = input.trim();
  if (text.length > MAX_INPUT_LENGTH) return { ok: false, message: 'That number is too long.' };
  if (!/^[-−]/.test(text)) return parseUnsignedNumber(text, region);

  const magnitude = parseUnsignedNumber(text.slice(1), region);
  return magnitude.ok ? { ok: true, value: 0 - magnitude.value } : magnitude;
}

/** Parses a typed amount of money. A fraction of a minor unit is refused rather than rounded. */
export function parseAmountInput(input: string, region: Region): ParseResult<MinorUnits> {
  const majorUnits = parseNumberInput(input, region);
  if (!majorUnits.ok) return majorUnits;
  // "1.250" is more likely a mistyped 1,250 than 1.25, so trailing zeros count as decimals.
  if (
    /^\d*[.,]\d{3,}$/.test(input.trim()) ||
    Number(majorUnits.value.toFixed(2)) !== majorUnits.value
  ) {
    return { ok: false, message: 'Use two decimal places at most.' };
  }
  return { ok: true, value: convertToMinorUnits(majorUnits.value) };
}

/** Returns field text that `parseNumberInput` reads back as `value`. */
export function formatNumberInput(value: number, region: Region): string {
  const hasExponent = String(value).includes('e-');
  const text = hasExponent ? value.toFixed(30).replace(/0+$/, '') : String(value);
  return text.replace('.', region.decimalSeparator);
}

/** Returns field text that `parseAmountInput` reads back as `amount`. */
export function formatAmountInput(amount: MinorUnits, region: Region): string {
  return convertToMajorUnits(amount).toFixed(2).replace('.', region.decimalSeparator);
}
