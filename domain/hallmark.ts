const MAX_PERCENTAGE = 100;
const PARTS_PER_THOUSAND = 1000;
/** Such as 9167 or 99999. Requiring the first 9 keeps a year from being read as a hallmark. */
const LONG_HALLMARK = /^9\d{3,4}$/;

/**
 * Returns the fineness that `hallmark` denotes: 925 is 0.925, and 999.9 and 9999 are 0.9999.
 * Returns null for a number that is not a hallmark, which includes every number up to 100.
 */
export function convertHallmarkToFineness(hallmark: number): number | null {
  if (hallmark <= MAX_PERCENTAGE) return null;
  // Shifting the decimal point in text avoids the rounding error of 999.9 / 1000.
  if (hallmark <= PARTS_PER_THOUSAND) return Number(`${hallmark}e-3`);
  return LONG_HALLMARK.test(String(hallmark)) ? Number(`0.${hallmark}`) : null;
}
