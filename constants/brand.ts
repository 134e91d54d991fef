/**
 * The mark, a C in a hallmark octagon, in a 100 × 100 box. Fill it with the even-odd rule.
 * Its subpaths are the two edges of the outline, the inner octagon and the letter.
 */
export const BRAND_MARK_PATH = [
  'M29.3 0h41.4L100 29.3v41.4L70.7 100H29.3L0 70.7V29.3z',
  'M30.7 3.5h38.6l27.2 27.2v38.6L69.3 96.5H30.7L3.5 69.3V30.7z',
  'M34 11.5h32L88.5 34v32L66 88.5H34L11.5 66V34z',
  'M70.5 42A21 21 0 1 0 70.5 58H59.6A11.7 11.7 0 1 1 59.6 42z',
].join('');

export const DISCLAIMER =
  'Melt value is the worth of the fine metal at spot. It is not a dealer price or a replacement cost, and this is not a professional valuation.';
