import { z } from 'zod';

import { disposalSchema } from './disposal';
import { holdingSchema } from './holding';
import { purchaseSchema } from './purchase';
import { settingsSchema } from './settings';
import { dailySnapshotSchema, spotQuoteSchema } from './spot';

/** Validates each record. `parseLedger` also checks the references between records. */
export const ledgerSchema = z.object({
  holdings: z.array(holdingSchema),
  /** At most one per holding. */
  purchases: z.array(purchaseSchema),
  disposals: z.array(disposalSchema),
  /** At most one per date, in ascending date order. */
  snapshots: z.array(dailySnapshotSchema),
  /** The latest quote of each metal, in the currency in which it was fetched or typed. */
  quotes: z.array(spotQuoteSchema),
  settings: settingsSchema,
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const collectionNameSchema = ledgerSchema.keyof();
export type CollectionName = keyof Ledger;

/** The collections that the user edits. */
export type LedgerRecords = Pick<Ledger, 'holdings' | 'purchases' | 'disposals'>;
