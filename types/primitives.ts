import { z } from 'zod';

import { CURRENCIES } from '@/constants/currencies';
import { MAX_AMOUNT, MAX_LABEL_LENGTH, MAX_QUANTITY, MAX_SPOT_PRICE } from '@/constants/limits';
import { METALS } from '@/constants/metals';

// Schema messages are user text: forms and the importer display them unchanged.

export const idSchema = z.string().min(1).max(64);
export const metalSchema = z.enum(METALS);
export const currencySchema = z.enum(CURRENCIES);

/** A local calendar date, `YYYY-MM-DD`. Dates compare correctly as strings. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date('Choose a real date.');

/** An instant in the format of `Date.toISOString`. */
export type Timestamp = string;
export const timestampSchema = z.iso.datetime();

/** An integer count of pence or cents. */
export type MinorUnits = number;
export const amountSchema = z
  .number('Enter an amount.')
  .min(0, "An amount can't be negative.")
  .max(MAX_AMOUNT, 'An amount can be 10,000,000,000 at most.')
  .int();

export const moneySchema = z.object({ amount: amountSchema, currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

/** Major units per troy ounce. */
export const spotPriceSchema = z
  .number('Enter a price.')
  .min(0.01, 'Enter a price of at least 0.01 an ounce.')
  .max(MAX_SPOT_PRICE, 'A price can be 10,000,000 an ounce at most.');

export const quantitySchema = z
  .number('Enter a quantity.')
  .max(MAX_QUANTITY, 'A holding can have 1,000,000 pieces at most.')
  .int('Enter a whole number of pieces.')
  .min(1, 'Enter at least 1 piece.');

export const labelSchema = z
  .string('Enter a name.')
  .min(1, 'Enter a name.')
  .max(MAX_LABEL_LENGTH, 'Use 120 characters at most.');
