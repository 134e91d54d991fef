import { z } from 'zod';

import { YEAR_STARTS } from '@/constants/disposals';
import { DISPLAY_UNITS } from '@/constants/units';

import { currencySchema, labelSchema, timestampSchema } from './primitives';

/** Preferences that are saved with the ledger and carried by a backup. */
export const settingsSchema = z.object({
  currency: currencySchema,
  displayUnit: z.enum(DISPLAY_UNITS),
  yearStart: z.enum(YEAR_STARTS),
  stealth: z.boolean(),
  backupReminder: z.boolean(),
  dailyReminder: z.boolean(),
  dailyHour: z.int().min(0).max(23),
  csvIncludeLocations: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  /** Printed on the insurance schedule, as is `policyNumber`. */
  ownerName: labelSchema.optional(),
  policyNumber: labelSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Settings of one phone. They are kept in secure storage and never enter a backup. */
export const lockSettingsSchema = z.object({
  lockEnabled: z.boolean(),
  relockSeconds: z.int().min(0).max(900),
});
export type LockSettings = z.infer<typeof lockSettingsSchema>;
