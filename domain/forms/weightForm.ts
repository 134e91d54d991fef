import { z } from 'zod';

import { WEIGHT_UNITS, type WeightUnit } from '@/constants/units';
import {
  finenessSchema,
  karatSchema,
  pieceWeightSchema,
  type Holding,
  type PieceWeight,
} from '@/types/holding';
import type { Region } from '@/types/region';
import { formatNumberInput } from '@/utils/numberInput';

import { convertKaratToFineness } from '../fineWeight';
import { convertHallmarkToFineness } from '../hallmark';
import { createNumberField } from './fieldSchemas';

export type Purity = Pick<Holding, 'fineness' | 'karat'>;

export interface PurityValues {
  mode: 'karat' | 'fineness';
  karat: string;
  fineness: string;
}

export interface WeightValues {
  grossWeight: string;
  weightUnit: WeightUnit;
  purity: PurityValues;
  stoneGrams: string;
}

const typedFinenessSchema = z
  .number('Enter a fineness such as 0.925, or a hallmark such as 925.')
  .refine(
    (value) => value <= 1 || value > 100,
    'Use 0.925 or 925. For a karat such as 22, switch to Karat.',
  )
  .transform((value) => convertHallmarkToFineness(value) ?? value)
  .pipe(finenessSchema);

/** Reads only the field that `mode` displays, so the hidden field cannot block a save. */
export function createPuritySchema(region: Region): z.ZodType<Purity> {
  return z
    .discriminatedUnion('mode', [
      z.object({ mode: z.literal('karat'), karat: createNumberField(region, karatSchema) }),
      z.object({
        mode: z.literal('fineness'),
        fineness: createNumberField(region, typedFinenessSchema),
      }),
    ])
    .transform((purity) =>
      purity.mode === 'karat'
        ? { karat: purity.karat, fineness: convertKaratToFineness(purity.karat) }
        : { fineness: purity.fineness },
    );
}

/**
 * Reads `WeightValues`. The scrap calculator, which has one purity field, passes its own
 * `puritySchema`.
 */
export function createWeightSchema(
  region: Region,
  puritySchema = createPuritySchema(region),
): z.ZodType<PieceWeight & Purity> {
  return z
    .object({
      grossWeight: createNumberField(region, pieceWeightSchema.shape.grossWeight),
      weightUnit: z.enum(WEIGHT_UNITS),
      purity: puritySchema,
      stoneGrams: createNumberField(region, pieceWeightSchema.shape.stoneGrams.default(0)),
    })
    .transform(({ purity, ...weights }): PieceWeight & Purity => ({ ...weights, ...purity }))
    .pipe(pieceWeightSchema.safeExtend({ karat: karatSchema.optional() }));
}

export function buildWeightValues(piece: PieceWeight & Purity, region: Region): WeightValues {
  return {
    grossWeight: formatNumberInput(piece.grossWeight, region),
    weightUnit: piece.weightUnit,
    purity:
      piece.karat === undefined
        ? { mode: 'fineness', karat: '', fineness: formatNumberInput(piece.fineness, region) }
        : { mode: 'karat', karat: formatNumberInput(piece.karat, region), fineness: '' },
    stoneGrams: piece.stoneGrams === 0 ? '' : formatNumberInput(piece.stoneGrams, region),
  };
}
