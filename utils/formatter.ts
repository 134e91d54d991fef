import type { Currency } from '@/constants/currencies';
import { MASK, MISSING_VALUE } from '@/constants/placeholders';
import type { DisplayUnit, WeightUnit } from '@/constants/units';
import type { MinorUnits } from '@/types/primitives';

import { NO_BREAK_SPACE } from './text';
import { convertFromGrams, convertToMajorUnits } from './units';

const MINUS_SIGN = '−';
const WEIGHT_DECIMALS: Record<DisplayUnit, number> = { g: 2, ozt: 3 };
const MAX_DECIMALS = 12;
const MAGNITUDES = [
  { divisor: 1e9, suffix: 'bn' },
  { divisor: 1e6, suffix: 'm' },
  { divisor: 1e3, suffix: 'k' },
];

interface AmountWithPercent {
  amount: MinorUnits;
  percent: number | null;
  currency: Currency;
}

export interface FormatterOptions {
  locale: string;
  currency: Currency;
  displayUnit: DisplayUnit;
  /** When true, every private figure and text is formatted as `MASK`. */
  isMasked: boolean;
}

/** One formatting function for each quantity. A null value is formatted as `MISSING_VALUE`. */
export interface Formatter {
  isMasked: boolean;
  /** "£1,234.56" */
  formatMoney: (amount: MinorUnits | null, currency?: Currency) => string;
  /** "£1,234.56", or "Incomplete" for null. */
  formatTotal: (amount: MinorUnits | null) => string;
  /** An axis label: "£39.5k" */
  formatCompactMoney: (amount: MinorUnits) => string;
  /** "+£12.00", or "Unknown" for null. */
  formatGain: (amount: MinorUnits | null, currency?: Currency) => string;
  /** "+£12.00" */
  formatSignedMoney: (amount: MinorUnits | null, currency?: Currency) => string;
  /** A price per ounce or per gram, in major units: "£2,815.59" */
  formatUnitPrice: (price: number | null, currency?: Currency) => string;
  /** "13.3%" */
  formatPercent: (percent: number | null) => string;
  /** "+13.3%" */
  formatSignedPercent: (percent: number | null) => string;
  /** "+£12.00 (+1.2%)", without the brackets when `percent` is null. */
  formatChange: (change: AmountWithPercent) => string;
  /** "£60.00 (13.3%)", or "Unknown" for null. */
  formatPremium: (premium: AmountWithPercent | null) => string;
  /** A calculated weight, rounded for display: "7.32 g", "0.235 ozt" */
  formatWeight: (grams: number | null, unit?: DisplayUnit) => string;
  /** A weight as it was entered or published: "16.965 g", "0.1 ozt" */
  formatEnteredWeight: (weight: number, unit: WeightUnit) => string;
  /** "1,234.5" */
  formatNumber: (value: number | null, decimalCount?: number) => string;
  /** "1 piece", "3 pieces" */
  formatCount: (count: number, singular: string, plural?: string) => string;
  /** A location, dealer, serial number or note. */
  formatPrivateText: (text: string) => string;
  /** "0.9167". Never masked, because purity alone gives no value. */
  formatFineness: (fineness: number) => string;
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing an `Intl.NumberFormat` is slow on Hermes, so each is cached. */
function getNumberFormat(
  locale: string,
  minDecimals: number,
  maxDecimals: number,
  currency?: Currency,
): Intl.NumberFormat {
  const key = `${locale} ${minDecimals} ${maxDecimals} ${currency}`;
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
      ...(currency && { style: 'currency', currency }),
    });
    numberFormats.set(key, numberFormat);
  }
  return numberFormat;
}

/**
 * A weight with fewer than two significant digits gains a decimal, or as many as keep it above
 * zero.
 */
function getWeightDecimalCount(weight: number, unit: DisplayUnit): number {
  const defaultCount = WEIGHT_DECIMALS[unit];
  if (weight === 0 || weight >= 10 ** (1 - defaultCount)) return defaultCount;
  const firstDigitIndex = Math.ceil(-Math.log10(weight));
  return Math.min(Math.max(defaultCount + 1, firstDigitIndex), MAX_DECIMALS);
}

/** Returns no sign for a `value` that is displayed as zero at `decimalCount` decimals. */
function getSign(value: number, decimalCount: number, positiveSign = ''): string {
  if (Math.round(Math.abs(value) * 10 ** decimalCount) === 0) return '';
  return value < 0 ? MINUS_SIGN : positiveSign;
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { locale, isMasked } = options;

  function formatPrivateValue<Value>(
    value: Value | null,
    formatValue: (value: Value) => string,
  ): string {
    if (isMasked) return MASK;
    return value === null ? MISSING_VALUE : formatValue(value);
  }

  function formatDecimal(value: number, decimalCount: number, positiveSign = ''): string {
    const numberFormat = getNumberFormat(locale, decimalCount, decimalCount);
    return getSign(value, decimalCount, positiveSign) + numberFormat.format(Math.abs(value));
  }

  function formatCurrency(value: number, currency = options.currency, positiveSign = ''): string {
    const numberFormat = getNumberFormat(locale, 2, 2, currency);
    return getSign(value, 2, positiveSign) + numberFormat.format(Math.abs(value));
  }

  const formatter: Formatter = {
    isMasked,
    formatMoney: (amount, currency) =>
      formatPrivateValue(amount, (value) => formatCurrency(convertToMajorUnits(value), currency)),
    formatTotal: (amount) => (amount === null ? 'Incomplete' : formatter.formatMoney(amount)),
    formatCompactMoney: (amount) =>
      formatPrivateValue(convertToMajorUnits(amount), (value) => {
        const { divisor = 1, suffix = '' } =
          MAGNITUDES.find((magnitude) => value >= magnitude.divisor) ?? {};
        const text = getNumberFormat(locale, 0, 3, options.currency).format(value / divisor);
        return text.replace(/\d(?=\D*$)/, `$&${suffix}`);
      }),
    formatGain: (amount, currency) =>
      amount === null ? 'Unknown' : formatter.formatSignedMoney(amount, currency),
    formatSignedMoney: (amount, currency) =>
      formatPrivateValue(amount, (value) =>
        formatCurrency(convertToMajorUnits(value), currency, '+'),
      ),
    formatUnitPrice: (price, currency) =>
      formatPrivateValue(price, (value) => formatCurrency(value, currency)),
    formatPercent: (percent) =>
      formatPrivateValue(percent, (value) => `${formatDecimal(value, 1)}%`),
    formatSignedPercent: (percent) =>
      formatPrivateValue(percent, (value) => `${formatDecimal(value, 1, '+')}%`),
    formatChange: (change) =>
      formatPrivateValue(change, ({ amount, percent, currency }) => {
        const amountText = formatter.formatSignedMoney(amount, currency);
        return percent === null
          ? amountText
          : `${amountText} (${formatter.formatSignedPercent(percent)})`;
      }),
    formatPremium(premium) {
      if (premium === null) return 'Unknown';
      const amountText = formatter.formatMoney(premium.amount, premium.currency);
      return isMasked || premium.percent === null
        ? amountText
        : `${amountText} (${formatter.formatPercent(premium.percent)})`;
    },
    formatWeight: (grams, unit = options.displayUnit) =>
      formatPrivateValue(grams, (value) => {
        const weight = convertFromGrams(value, unit);
        return `${formatDecimal(weight, getWeightDecimalCount(Math.abs(weight), unit))}${NO_BREAK_SPACE}${unit}`;
      }),
    formatEnteredWeight: (weight, unit) =>
      formatPrivateValue(weight, (value) => {
        const maxDecimals = Math.max(5, getWeightDecimalCount(value, 'ozt'));
        return `${getNumberFormat(locale, 0, maxDecimals).format(value)}${NO_BREAK_SPACE}${unit}`;
      }),
    formatNumber: (number, decimalCount = 0) =>
      formatPrivateValue(number, (value) => formatDecimal(value, decimalCount)),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatter.formatNumber(count)} ${count === 1 && !isMasked ? singular : plural}`,
    formatPrivateText: (text) => formatPrivateValue(text, String),
    formatFineness: (fineness) =>
      getNumberFormat(locale, 3, fineness > 0.9999 ? 6 : 4).format(fineness),
  };
  return formatter;
}
