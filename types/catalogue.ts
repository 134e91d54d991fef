import { z } from 'zod';

import { PIECE_FORMS } from '@/constants/pieces';

import { finenessSchema } from './holding';
import { labelSchema, metalSchema } from './primitives';

export const catalogueItemSchema = z.object({
  /** Stored in holdings as `catalogueId`, so it never changes. */
  id: labelSchema,
  series: labelSchema,
  name: labelSchema,
  metal: metalSchema,
  form: z.enum(PIECE_FORMS),
  country: z.string().optional(),
  years: z.string().optional(),
  grossGrams: z.number().positive(),
  fineness: finenessSchema,
  /** Rounded to two decimals. Values are calculated from `grossGrams` and `fineness`. */
  fineGrams: z.number().positive(),
  specSource: z.string(),
  /** The address of each source, separated by " | ". */
  sourceUrl: z.string(),
});
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;
