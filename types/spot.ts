import { z } from 'zod';

import {
  calendarDateSchema,
  currencySchema,
  metalSchema,
  spotPriceSchema,
  timestampSchema,
} from './primitives';

export const spotQuoteSchema = z.object({
  metal: metalSchema,
  currency: currencySchema,
  price: spotPriceSchema,
  fetchedAt: timestampSchema,
  /** True when the user typed the price. */
  isManual: z.boolean().optional(),
});
export type SpotQuote = z.infer<typeof spotQuoteSchema>;

export const dailySnapshotSchema = z.object({
  date: calendarDateSchema,
  /** Time of the day's first successful fetch. */
  recordedAt: timestampSchema,
  /** The currency of `spot` and `totalValue`, and the base of `fx`. */
  currency: currencySchema,
  /** Fetched prices that were not stale. */
  spot: z.partialRecord(metalSchema, spotPriceSchema),
  /** Units of each currency per unit of `currency`. */
  fx: z.partialRecord(currencySchema, z.number().positive()),
  /** In minor units; null when a held metal had no price. */
  totalValue: z.number().nonnegative().nullable(),
  fineOzt: z.record(metalSchema, z.number().nonnegative()),
});
export type DailySnapshot = z.infer<typeof dailySnapshotSchema>;
