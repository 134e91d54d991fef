import { CURRENCIES, CURRENCY_OPTIONS, type Currency } from '@/constants/currencies';
import type { WeightUnit } from '@/constants/units';
import { buildOptions } from '@/utils/options';
import { convertToGrams } from '@/utils/units';

import { findCurrencyCandidates } from '../cells/currency';
import { findWeightUnit, GRAMS_PER_KILOGRAM, type SheetWeightUnit } from '../cells/weightUnit';
import type { Basis } from '../columns';
import type { Field } from '../fields';
import { readNumber } from './formattedCells';
import { getColumn, readCell, rejectCell, type Row } from './rowReader';

const GRAMS_PER_CARAT = 0.2;

const UNIT_OPTIONS = buildOptions<SheetWeightUnit>(['g', 'ozt', 'kg', 'dwt'], {
  g: 'Grams',
  ozt: 'Troy ounces',
  kg: 'Kilograms',
  dwt: 'Pennyweight',
});
const BASIS_OPTIONS = buildOptions<Basis>(['each', 'total'], {
  each: 'Each piece',
  total: 'The whole row',
});

export function readCount(row: Row, field: Field): number | undefined {
  const count = readNumber(row, field);
  if (
    count &&
    (!Number.isInteger(count.value) || !/^(x|×|pcs?|pieces?|coins?)?$/i.test(count.affix))
  ) {
    rejectCell(row, field, "isn't a whole number");
  }
  return count?.value;
}

export function getBasis(row: Row, field: Field, quantity: number): Basis {
  const { basis, header } = getColumn(row, field);
  if (quantity === 1) return 'each';
  return (
    basis ??
    row.context.getAnswer('basis', header, () => ({
      prompt: `When a row has several pieces, what is ${header} for?`,
      options: BASIS_OPTIONS,
    }))
  );
}

/** The unit comes from the cell, the unit column or the header, or else by asking. */
function getWeightUnit(row: Row, field: Field, affix: string): SheetWeightUnit {
  if (affix !== '') {
    return findWeightUnit(affix) ?? rejectCell(row, field, "isn't in g, kg, ozt or dwt");
  }
  const { unit, header } = getColumn(row, field);
  // The unit column describes the main weight, so it does not override another weight's header.
  if (unit && field !== 'grossWeight') return unit;
  const unitCell = readCell(row, 'weightUnit');
  if (unitCell === undefined) {
    return (
      unit ??
      row.context.getAnswer('weightUnit', header, () => ({
        prompt: `Which unit is ${header} in?`,
        options: UNIT_OPTIONS,
      }))
    );
  }
  const rowUnit =
    findWeightUnit(String(unitCell)) ?? rejectCell(row, 'weightUnit', "isn't g, kg, ozt or dwt");
  return unit && unit !== rowUnit
    ? rejectCell(row, 'weightUnit', `disagrees with ${header}`)
    : rowUnit;
}

export interface Weight {
  value: number;
  unit: WeightUnit;
  grams: number;
}

/** Returns the weight of one piece, or undefined for an empty cell or a zero. */
export function readPieceWeight(row: Row, field: Field, quantity: number): Weight | undefined {
  const number = readNumber(row, field);
  if (!number || number.value === 0) return undefined;
  const sheetUnit = getWeightUnit(row, field, number.affix);
  const sheetValue =
    getBasis(row, field, quantity) === 'total' ? number.value / quantity : number.value;
  const unit = sheetUnit === 'kg' ? 'g' : sheetUnit;
  const value = sheetUnit === 'kg' ? sheetValue * GRAMS_PER_KILOGRAM : sheetValue;
  return { value, unit, grams: convertToGrams(value, unit) };
}

/** Returns the stones of one piece. Gems are usually weighed in carats. */
export function readStoneGrams(row: Row, quantity: number): number {
  const number = readNumber(row, 'stones');
  if (!number?.value) return 0;
  if (!/\b(cts?|carats?)\b/i.test(number.affix || getColumn(row, 'stones').header)) {
    return readPieceWeight(row, 'stones', quantity)?.grams ?? 0;
  }
  return (
    (number.value * GRAMS_PER_CARAT) /
    (getBasis(row, 'stones', quantity) === 'total' ? quantity : 1)
  );
}

export interface Amount {
  /** In major units. */
  value: number;
  /** The currencies that the cell and its header allow. */
  currencies: readonly Currency[];
}

/**
 * A currency in the cell overrides the header's, except that the header can say which "$" is meant.
 */
export function readAmount(row: Row, field: Field): Amount | undefined {
  const number = readNumber(row, field);
  if (!number) return undefined;
  const headerCurrencies = getColumn(row, field).currencies ?? CURRENCIES;
  const cellCurrencies =
    number.affix === '' ? headerCurrencies : (findCurrencyCandidates(number.affix) ?? []);
  // A suffix such as "k", "/g" or "each" would change the amount's meaning.
  if (/\/|\b(k|m|per|each|ea|total)\b/i.test(number.affix)) {
    rejectCell(row, field, "isn't a plain amount");
  }
  if (cellCurrencies.length === 0) {
    rejectCell(row, field, "isn't in a currency that Cupel supports");
  }
  const sharedCurrencies = cellCurrencies.filter((currency) => headerCurrencies.includes(currency));
  return {
    value: number.value,
    currencies: sharedCurrencies.length > 0 ? sharedCurrencies : cellCurrencies,
  };
}

/** Narrows the currencies of `amount` by the row's `currencyField`, and asks if several remain. */
export function resolveCurrency(
  row: Row,
  amountField: Field,
  amount: Amount,
  currencyField: Field,
): Currency {
  const cell = readCell(row, currencyField);
  const rowCurrencies =
    cell === undefined ? CURRENCIES : (findCurrencyCandidates(String(cell)) ?? []);
  if (rowCurrencies.length === 0) {
    rejectCell(row, currencyField, "isn't a currency that Cupel supports");
  }
  const currencies = amount.currencies.filter((currency) => rowCurrencies.includes(currency));
  if (currencies.length === 0) {
    rejectCell(row, currencyField, "disagrees with the amount's own currency");
  }
  if (currencies.length === 1) return currencies[0];

  const isDollar = currencies.length < CURRENCIES.length;
  const { header } = getColumn(row, amountField);
  return row.context.getAnswer(isDollar ? 'dollarCurrency' : 'currency', header, () => ({
    prompt: `Which ${isDollar ? 'dollar' : 'currency'} is ${header} in?`,
    options: CURRENCY_OPTIONS.filter(({ value }) => currencies.includes(value)),
  }));
}
