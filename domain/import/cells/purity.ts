import type { Metal } from '@/constants/metals';
import { PURE_KARAT } from '@/constants/units';

import { convertKaratToFineness } from '../../fineWeight';
import type { Purity } from '../../forms/weightForm';
import { convertHallmarkToFineness } from '../../hallmark';
import type { Cell } from '../sheet';
import { getUngroupedReading, parseNumberCell } from './number';

export const KARAT_MARK = /\d\s*(k|kt|ct|[ck]arats?)\b/i;

const MIN_PERCENTAGE = 25;
const FINENESS_TOLERANCE = 0.003;
/** Any other letters, as in "18k GP" or "10 g", mean that the number is not a purity. */
const PURITY_WORDS =
  /(?<![a-z])(k|kt|ct|[ck]arats?|er|fine|pure|solid|sterling|white|yellow|rose|billon|gold|silver|silber|platinum|palladium|au|ag|pt|pd)\b/gi;
/** "9ct 375" or "14k/585" */
const HALLMARK_AFTER_KARAT = /^(\d\d? ?(?:k|kt|ct))[\s/]+\d{3}\s*$/i;
const PURITY_IN_NAME = /(?<![\d.,])(9|10|14|15|18|21|22|24) ?(k|kt|ct)\b|sterling/i;

function convertKarat(karat: number, metal: Metal): Purity | undefined {
  const isValid = metal === 'gold' && karat >= 1 && karat <= PURE_KARAT;
  return isValid ? { karat, fineness: convertKaratToFineness(karat) } : undefined;
}

function convertPercentage(percentage: number): Purity | undefined {
  return percentage <= 100 ? { fineness: Number(`${percentage}e-2`) } : undefined;
}

/**
 * A bare number above 1 is a karat up to 24, a percentage from 25 to 100, and a hallmark above
 * that.
 */
export function parsePurityCell(cell: Cell, metal: Metal): Purity | undefined {
  const text = String(cell)
    .replace(/\/\s*1000|[()]/g, ' ')
    .replace(HALLMARK_AFTER_KARAT, '$1')
    .trim();
  if (/[a-z]/i.test(text.replace(PURITY_WORDS, ''))) return undefined;
  const value = getUngroupedReading(parseNumberCell(text).readings);
  if (value === undefined) {
    return metal === 'silver' && /sterling/i.test(text) ? { fineness: 0.925 } : undefined;
  }
  if (value <= 0) return undefined;
  if (KARAT_MARK.test(text)) return convertKarat(value, metal);
  if (text.includes('%')) return convertPercentage(value);
  if (value <= 1) return { fineness: value };
  if (value < MIN_PERCENTAGE) return convertKarat(value, metal);
  const fineness = convertHallmarkToFineness(value);
  return fineness === null ? convertPercentage(value) : { fineness };
}

export function findPurityInName(name: string, metal: Metal): Purity | undefined {
  return parsePurityCell(PURITY_IN_NAME.exec(name)?.[0] ?? '', metal);
}

/** True for two spellings of one standard, such as 14 ct and 585. */
export function arePuritiesClose(first: Purity, second: Purity): boolean {
  return Math.abs(first.fineness - second.fineness) < FINENESS_TOLERANCE;
}
