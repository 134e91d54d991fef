import { MINOR_UNITS_PER_UNIT } from '@/constants/currencies';
import { GRAMS_PER_UNIT, type WeightUnit } from '@/constants/units';
import type { MinorUnits } from '@/types/primitives';

export function convertToGrams(weight: number, unit: WeightUnit): number {
  return weight * GRAMS_PER_UNIT[unit];
}

export function convertFromGrams(grams: number, unit: WeightUnit): number {
  return grams / GRAMS_PER_UNIT[unit];
}

/** Converts a price per `fromUnit` to the price per `toUnit`. */
export function convertUnitPrice(price: number, fromUnit: WeightUnit, toUnit: WeightUnit): number {
  return price * (GRAMS_PER_UNIT[toUnit] / GRAMS_PER_UNIT[fromUnit]);
}

/** Rounds half up. The epsilon corrects values such as 1.005, whose nearest double is lower. */
export function convertToMinorUnits(majorUnits: number): MinorUnits {
  return Math.round(majorUnits * MINOR_UNITS_PER_UNIT * (1 + Number.EPSILON));
}

export function convertToMajorUnits(amount: MinorUnits): number {
  return amount / MINOR_UNITS_PER_UNIT;
}
