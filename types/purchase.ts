import { z } from 'zod';

import {
  amountSchema,
  calendarDateSchema,
  currencySchema,
  idSchema,
  labelSchema,
  moneySchema,
  spotPriceSchema,
} from './primitives';

export const purchaseSchema = z.object({
  id: idSchema,
  holdingId: idSchema,
  /** Absent when the date is unknown. */
  date: calendarDateSchema.optional(),
  /** For the whole lot, as are `postage` and `vat`. */
  price: amountSchema,
  postage: amountSchema,
  vat: amountSchema,
  currency: currencySchema,
  dealer: labelSchema.optional(),
  /** Per troy ounce, in `currency`. */
  spotAtPurchase: spotPriceSchema.optional(),
  spotSource: z.enum(['recorded', 'manual']).optional(),
  /** The whole cost in another currency, typed by the user where no snapshot has a rate. */
  convertedCost: moneySchema.optional(),
});
export type Purchase = z.infer<typeof purchaseSchema>;
