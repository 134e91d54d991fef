import { z } from 'zod';

import type { DisplayUnit } from '@/constants/units';
import {
  amountSchema,
  calendarDateSchema,
  spotPriceSchema,
  type CalendarDate,
} from '@/types/primitives';
import type { Region } from '@/types/region';
import type { ParseResult } from '@/types/result';
import { parseAmountInput, parseNumberInput } from '@/utils/numberInput';
import { convertUnitPrice } from '@/utils/units';

// Each function wraps a record's schema so that it accepts a field's text. Blank text is undefined.

export type TextSchema<Output> = z.ZodType<Output, string>;

function createParsedField<Output>(
  parseText: (text: string) => ParseResult<unknown>,
  schema: z.ZodType<Output>,
): TextSchema<Output> {
  return z
    .string()
    .transform((text, context): unknown => {
      if (text.trim() === '') return undefined;
      const result = parseText(text.trim());
      if (result.ok) return result.value;
      context.addIssue(result.message);
      return z.NEVER;
    })
    .pipe(schema);
}

export function createTextField<Output>(schema: z.ZodType<Output>): TextSchema<Output> {
  return createParsedField((value) => ({ ok: true, value }), schema);
}

export function createNumberField<Output>(
  region: Region,
  schema: z.ZodType<Output>,
): TextSchema<Output> {
  return createParsedField((text) => parseNumberInput(text, region), schema);
}

export function createAmountField<Output>(
  region: Region,
  schema: z.ZodType<Output>,
): TextSchema<Output> {
  return createParsedField((text) => parseAmountInput(text, region), schema);
}

export function createOptionalAmountField(region: Region): TextSchema<number | undefined> {
  return createAmountField(region, amountSchema.optional());
}

/** Reads an optional price per `unit` as a price per troy ounce. */
export function createSpotField(region: Region, unit: DisplayUnit): TextSchema<number | undefined> {
  const pricePerOunce = z
    .number()
    .transform((price) =>
      unit === 'ozt' ? price : Number(convertUnitPrice(price, unit, 'ozt').toFixed(6)),
    )
    .pipe(spotPriceSchema);
  return createNumberField(region, pricePerOunce.optional());
}

/** Refuses a date after `today`, except `storedDate`, which was valid when it was saved. */
export function createPastDateSchema(
  today: CalendarDate,
  storedDate?: CalendarDate,
): TextSchema<CalendarDate> {
  return calendarDateSchema.refine(
    (date) => date <= today || date === storedDate,
    "The date can't be in the future.",
  );
}

/**
 * Parses a field whose schema depends on other fields, and reports its errors under `fieldName`.
 */
export function parseDependentField<Output>(
  schema: TextSchema<Output>,
  text: string,
  fieldName: string,
  context: z.RefinementCtx,
): Output {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  context.addIssue({ code: 'custom', path: [fieldName], message: result.error.issues[0].message });
  return z.NEVER;
}
