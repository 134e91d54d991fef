import type { Cell } from '../sheet';

/** Bounds the work of the regular expressions below. */
const MAX_CELL_LENGTH = 60;

/**
 * The value of a cell under each decimal mark. A mark under which it is not a number has no entry.
 */
export type NumberReadings = { point?: number; comma?: number };

export interface NumberCell {
  readings: NumberReadings;
  /** The text around the number, such as a unit or a currency. */
  affix: string;
}

const NUMBER_WITH_AFFIXES =
  /^(\D*?)((?:\d|(?<![a-z])[.,]\d)(?:[\d.,'’\s/]*\d)?(?:e[-+]?\d+)?)(\D*)$/i;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*\/\s*([1-9]\d*)$/;
const POINT_NUMBER = /^(\d*|[1-9]\d{0,2}([,'’\s]\d{3})+)(\.\d+)?(e[-+]?\d+)?$/i;
const COMMA_NUMBER = /^(\d*|[1-9]\d{0,2}([.'’\s]\d{3})+)(,\d+)?(e[-+]?\d+)?$/i;

function readDigits(text: string, sign: number): NumberReadings {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const value = sign * (Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]));
    return { point: value, comma: value };
  }
  return {
    point: POINT_NUMBER.test(text) ? sign * Number(text.replace(/[,'’\s]/g, '')) : undefined,
    comma: COMMA_NUMBER.test(text)
      ? sign * Number(text.replace(/[.'’\s]/g, '').replace(',', '.'))
      : undefined,
  };
}

export function parseNumberCell(cell: Cell): NumberCell {
  if (typeof cell === 'number' || /^\d+$/.test(cell)) {
    return { readings: { point: Number(cell), comma: Number(cell) }, affix: '' };
  }

  // The space keeps "1½" from becoming "11/2".
  const text = cell.replace(
    /[¼-¾⅐-⅞]/g,
    (fraction) => ` ${fraction.normalize('NFKD').replace('\u2044', '/')}`,
  );
  const match = text.length <= MAX_CELL_LENGTH && NUMBER_WITH_AFFIXES.exec(text);
  if (!match) return { readings: {}, affix: '' };

  const [, prefix, digits, suffix] = match;
  // Brackets are the accounting notation for a negative amount. A final ".-" stands for no cents.
  const isNegative = /[-−(]/.test(prefix);
  const affix = `${prefix} ${suffix.replace(/^[.,][-–]/, '')}`.replace(/[()]|^\s*[-−]/g, '').trim();
  return { readings: readDigits(digits, isNegative ? -1 : 1), affix };
}

/** Returns the reading in which no mark is a thousands separator, which is the smaller one. */
export function getUngroupedReading({ point, comma }: NumberReadings): number | undefined {
  return point === undefined || comma === undefined ? (point ?? comma) : Math.min(point, comma);
}
