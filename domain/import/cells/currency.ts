import type { Currency } from '@/constants/currencies';

/** In order of precedence. */
const CURRENCY_MARKS: [RegExp, Currency[]][] = [
  [
    /[¥₹₽₺₩]|\b(jpy|cny|inr|nzd|sek|nok|dkk|pln|czk|huf|zar|mxn|brl|sgd|hkd|aed)\b|\b(nz|hk|mx|r|s)\$/,
    [],
  ],
  [/£|\bgbp\b/, ['GBP']],
  [/€|\beur(os?)?\b/, ['EUR']],
  [/\busd\b|\bus ?\$/, ['USD']],
  [/\bcad\b|\bca? ?\$/, ['CAD']],
  [/\baud\b|\bau? ?\$/, ['AUD']],
  [/\bchf\b|^s?fr\.?$/, ['CHF']],
  [/\$/, ['USD', 'CAD', 'AUD']],
];

/**
 * Returns the supported currencies that `text` can mean: three for a bare "$", and none for an
 * unsupported currency. Returns undefined if `text` names no currency.
 */
export function findCurrencyCandidates(text: string): Currency[] | undefined {
  const lowerCaseText = text.toLowerCase().replace(/_/g, ' ');
  return CURRENCY_MARKS.find(([pattern]) => pattern.test(lowerCaseText))?.[1];
}
