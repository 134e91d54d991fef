import { z } from 'zod';

import { DISPOSAL_TYPES, DISPOSAL_TYPES_WITH_PROCEEDS } from '@/constants/disposals';

import {
  amountSchema,
  calendarDateSchema,
  currencySchema,
  idSchema,
  quantitySchema,
} from './primitives';

/** `costBasis` and `realisedGain` are derived from the purchase and are not stored. */
export const disposalSchema = z
  .object({
    id: idSchema,
    holdingId: idSchema,
    type: z.enum(DISPOSAL_TYPES),
    date: calendarDateSchema,
    quantity: quantitySchema,
    proceeds: amountSchema,
    currency: currencySchema,
  })
  .refine(({ type, proceeds }) => proceeds === 0 || DISPOSAL_TYPES_WITH_PROCEEDS.includes(type), {
    path: ['proceeds'],
    error: 'A gift or a loss has no proceeds.',
  });
export type Disposal = z.infer<typeof disposalSchema>;
