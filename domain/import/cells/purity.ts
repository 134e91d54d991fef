import type { Metal } from '@/constants/metals';
import { PURE_KARAT } from '@/constants/units';

import { convertKaratToFineness } from '../../fineWeight';
import type { Purity } from '../../forms/weightForm';
import { convertHallmarkToFineness } from '../../hallmark';
import type { Cell } from '../sheet';
import { getUngroupedReading, parseNumberCell } from './number';
import { findWeightUnit } from './weightUnit';

export const KARAT_MARK = /\d\s*(k|kt|ct|[ck]arats?)\b/i;

const MIN_PERCENTAGE = 25;

function convertKarat(karat: number, metal: Metal): Purity | undefined {
  const isValid = metal === 'gold' && karat >= 1 && karat <= PURE_KARAT;
  return isValid ? { karat, fineness: convertKaratToFineness(karat) } : undefined;
}

function convertPercentage(percentage: number): Purity | undefined {
  return percentage <= 100 ? { fineness: Number(`${percentage}e-2`) } : undefined;
}

/** A bare number above 1 is a karat up to 24, a percentage from 25 to 100, and a hallmark above that. */
export function parsePurityCell(cell: Cell, metal: Metal): Purity | undefined {
  const text = String(cell)
    .replace(/\/\s*1000|[()]/g, ' ')
    .trim();
  const { readings, affix } = parseNumberCell(text);
  const value = getUngroupedReading(readings);
  if (value === undefined)
    return metal === 'silver' && /sterling/i.test(text) ? { fineness: 0.925 } : undefined;
  if (value <= 0 || findWeightUnit(affix)) return undefined;
  if (KARAT_MARK.test(text)) return convertKarat(value, metal);
  if (text.includes('%')) return convertPercentage(value);
  if (value <= 1) return { fineness: value };
  if (value < MIN_PERCENTAGE) return convertKarat(value, metal);
  const fineness = convertHallmarkToFineness(value);
  return fineness === null ? convertPercentage(value) : { fineness };
}
