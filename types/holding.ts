import { z } from 'zod';

import { MAX_GROSS_GRAMS, MAX_NOTES_LENGTH } from '@/constants/limits';
import { PIECE_FORMS } from '@/constants/pieces';
import { PURE_KARAT, WEIGHT_UNITS } from '@/constants/units';
import { convertToGrams } from '@/utils/units';

import { idSchema, labelSchema, metalSchema, quantitySchema, timestampSchema } from './primitives';

const KARAT_MESSAGE = 'Karat runs from 1 to 24.';
const FINENESS_MESSAGE = 'Fineness is above 0 and at most 1.';
const YEAR_MESSAGE = 'Enter a year such as 1911.';

export const karatSchema = z
  .number(KARAT_MESSAGE)
  .min(1, KARAT_MESSAGE)
  .max(PURE_KARAT, KARAT_MESSAGE);
export const finenessSchema = z
  .number(FINENESS_MESSAGE)
  .gt(0, FINENESS_MESSAGE)
  .max(1, FINENESS_MESSAGE);

/** The fields that determine the fine weight of one piece. */
export const pieceWeightSchema = z
  .object({
    grossWeight: z.number('Enter a weight.').gt(0, 'Enter a weight above 0.'),
    weightUnit: z.enum(WEIGHT_UNITS),
    fineness: finenessSchema,
    stoneGrams: z.number('Enter a weight.').min(0, "Stones can't weigh less than 0."),
  })
  .refine((piece) => convertToGrams(piece.grossWeight, piece.weightUnit) <= MAX_GROSS_GRAMS, {
    path: ['grossWeight'],
    error: 'A piece can weigh 1,000 kg at most.',
  })
  .refine((piece) => piece.stoneGrams <= convertToGrams(piece.grossWeight, piece.weightUnit), {
    path: ['stoneGrams'],
    error: "Stones can't weigh more than the piece.",
  });
export type PieceWeight = z.infer<typeof pieceWeightSchema>;

export const holdingSchema = pieceWeightSchema.safeExtend({
  id: idSchema,
  catalogueId: labelSchema.optional(),
  name: labelSchema,
  metal: metalSchema,
  form: z.enum(PIECE_FORMS),
  /** The acquired quantity. The held quantity is derived from the disposals. */
  quantity: quantitySchema,
  /** Present when purity was entered as karat; `fineness` is then `karat / 24`. */
  karat: karatSchema.optional(),
  year: z.int(YEAR_MESSAGE).min(1, YEAR_MESSAGE).max(9999, YEAR_MESSAGE).optional(),
  serialNumber: labelSchema.optional(),
  location: labelSchema.optional(),
  notes: z.string().min(1).max(MAX_NOTES_LENGTH, 'Use 2,000 characters at most.').optional(),
  /** Hash of the spreadsheet row from which the holding was imported. Edits preserve it. */
  importHash: labelSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Holding = z.infer<typeof holdingSchema>;
