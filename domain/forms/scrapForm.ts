import { z } from 'zod';

import type { Metal } from '@/constants/metals';
import { finenessSchema, karatSchema } from '@/types/holding';
import type { Region } from '@/types/region';

import { convertKaratToFineness } from '../fineWeight';
import { convertHallmarkToFineness } from '../hallmark';
import type { ScrapPiece } from '../scrap';
import { createNumberField } from './fieldSchemas';
import { createWeightSchema, type Purity } from './weightForm';

export interface ScrapLineValues {
  metal: Metal;
  purity: string;
  grossWeight: string;
  stoneGrams: string;
}

export interface ScrapLineResult {
  /** Null while the line is blank or invalid. */
  piece: ScrapPiece | null;
  error: { fieldName: PropertyKey; message: string } | null;
}

/** Reads a karat (gold only), a hallmark or a fineness. */
function createScrapPuritySchema(metal: Metal): z.ZodType<Purity> {
  const message =
    metal === 'gold'
      ? 'Enter a karat from 1 to 24, or a hallmark such as 375.'
      : 'Enter a hallmark such as 925.';
  return z.number(message).transform((value, context) => {
    if (metal === 'gold' && karatSchema.safeParse(value).success) {
      return { karat: value, fineness: convertKaratToFineness(value) };
    }
    const fineness = convertHallmarkToFineness(value) ?? value;
    if (!finenessSchema.safeParse(fineness).success) context.addIssue(message);
    return { fineness };
  });
}

/** A line without weights is blank, which is not an error. */
export function parseScrapLine(values: ScrapLineValues, region: Region): ScrapLineResult {
  if (values.grossWeight.trim() === '' && values.stoneGrams.trim() === '') {
    return { piece: null, error: null };
  }
  const puritySchema = createNumberField(region, createScrapPuritySchema(values.metal));
  const result = createWeightSchema(region, puritySchema).safeParse({ ...values, weightUnit: 'g' });
  if (result.success) return { piece: { ...result.data, metal: values.metal }, error: null };
  const [{ path, message }] = result.error.issues;
  return { piece: null, error: { fieldName: path[0], message } };
}
