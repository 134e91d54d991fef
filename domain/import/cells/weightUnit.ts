import type { WeightUnit } from '@/constants/units';

export type SheetWeightUnit = WeightUnit | 'kg';

export const GRAMS_PER_KILOGRAM = 1000;

/** An ounce of precious metal is a troy ounce. "gr" is left out, as it also means grains. */
const UNIT_PATTERNS: [RegExp, SheetWeightUnit][] = [
  [/\b(g|gms?|grams?|gramm(es?)?)\b/i, 'g'],
  [/\b(ozt?|ozs|toz|ounces?|unzen?)\b/i, 'ozt'],
  [/\b(kgs?|kilos?|kilogram[ms]?)\b/i, 'kg'],
  [/\b(dwt|pennyweights?)\b/i, 'dwt'],
];

export function findWeightUnit(text: string): SheetWeightUnit | undefined {
  return UNIT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
}
