export const CURRENCIES = ['GBP', 'EUR', 'USD', 'CAD', 'AUD', 'CHF'] as const;
export type Currency = (typeof CURRENCIES)[number];

const CURRENCY_NAMES: Record<Currency, string> = {
  GBP: 'Pound sterling',
  EUR: 'Euro',
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  CHF: 'Swiss franc',
};

export const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({
  value,
  label: value,
  description: CURRENCY_NAMES[value],
}));

/** The same for every supported currency. */
export const MINOR_UNITS_PER_UNIT = 100;
