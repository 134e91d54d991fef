import { buildOptions } from '@/utils/options';

export const WEIGHT_UNITS = ['g', 'ozt', 'dwt'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** Units in which totals can be displayed. */
export const DISPLAY_UNITS = ['ozt', 'g'] as const;
export type DisplayUnit = (typeof DISPLAY_UNITS)[number];

export const PRICE_UNIT_OPTIONS = buildOptions(DISPLAY_UNITS, { ozt: 'Per ozt', g: 'Per g' });

export const GRAMS_PER_UNIT: Record<WeightUnit, number> = {
  g: 1,
  ozt: 31.1034768,
  dwt: 1.55517384,
};

export const PURE_KARAT = 24;
