import { z } from 'zod';

import type { Currency } from '@/constants/currencies';
import { DISPOSAL_TYPES_WITH_PROCEEDS, type DisposalType } from '@/constants/disposals';
import { disposalSchema, type Disposal } from '@/types/disposal';
import {
  amountSchema,
  quantitySchema,
  type CalendarDate,
  type MinorUnits,
} from '@/types/primitives';
import { formatDate } from '@/utils/dates';
import { formatAmountInput } from '@/utils/numberInput';

import { calculateCostBasis, calculateRealisedGain, convertCost } from '../cost';
import { sortDisposals, type Position } from '../positions';
import { createAmountField, createNumberField, createPastDateSchema } from './fieldSchemas';
import type { FormContext } from './formContext';

export interface DisposalValues {
  type: DisposalType;
  date: CalendarDate;
  quantity: string;
  proceeds: string;
  currency: Currency;
}

export interface DisposalFormContext extends FormContext {
  position: Position;
  /** The id of a new disposal, or of the stored disposal that the form corrects. */
  disposalId: string;
}

function findOriginal({ position, disposalId }: DisposalFormContext): Disposal | undefined {
  return position.disposals.find(({ id }) => id === disposalId);
}

/** Returns the held quantity, plus the pieces of the disposal that is being corrected. */
export function getAvailableQuantity(context: DisposalFormContext): number {
  return context.position.heldQuantity + (findOriginal(context)?.quantity ?? 0);
}

export function buildDisposalValues(context: DisposalFormContext): DisposalValues {
  const original = findOriginal(context);
  if (!original) {
    return {
      type: 'sold',
      date: context.today,
      quantity: '1',
      proceeds: '',
      currency: context.displayCurrency,
    };
  }
  const { type, date, quantity, proceeds, currency } = original;
  return {
    type,
    date,
    quantity: String(quantity),
    proceeds: formatAmountInput(proceeds, context.region),
    currency,
  };
}

function createDisposalDateSchema(context: DisposalFormContext): z.ZodType<CalendarDate> {
  const schema = createPastDateSchema(context.today, findOriginal(context)?.date);
  const purchaseDate = context.position.purchase?.date;
  if (purchaseDate === undefined) return schema;
  return schema.refine(
    (date) => date >= purchaseDate,
    `The date can't be before the purchase on ${formatDate(purchaseDate)}.`,
  );
}

/** Returns the display currency, or the purchase's if its cost cannot be converted. */
function getCostCurrency({
  position: { purchase },
  displayCurrency,
  snapshots,
}: DisposalFormContext): Currency {
  return purchase && convertCost(purchase, displayCurrency, snapshots) === null
    ? purchase.currency
    : displayCurrency;
}

/**
 * Returns the schema for `values`. A type without proceeds hides and ignores `proceeds` and
 * `currency`.
 */
export function createDisposalFormSchema(
  values: DisposalValues,
  context: DisposalFormContext,
): z.ZodType<Disposal> {
  const hasProceeds = DISPOSAL_TYPES_WITH_PROCEEDS.includes(values.type);
  const availableQuantity = getAvailableQuantity(context);
  const quantityMessage = context.isStealth
    ? "That's more than you hold."
    : `You only hold ${availableQuantity} of these.`;
  return z
    .object({
      type: disposalSchema.shape.type,
      date: createDisposalDateSchema(context),
      quantity: createNumberField(
        context.region,
        quantitySchema.max(availableQuantity, quantityMessage),
      ),
      proceeds: hasProceeds
        ? createAmountField(context.region, amountSchema)
        : z.transform(() => 0),
      currency: disposalSchema.shape.currency,
    })
    .transform((fields) => ({
      id: context.disposalId,
      holdingId: context.position.holding.id,
      ...fields,
      currency: hasProceeds ? fields.currency : getCostCurrency(context),
    }));
}

export interface DisposalPreview {
  currency: Currency;
  costBasis: MinorUnits | null;
  realisedGain: MinorUnits | null;
}

/** Returns the figures that the log would show after saving, or null while `values` are invalid. */
export function previewDisposal(
  values: DisposalValues,
  context: DisposalFormContext,
): DisposalPreview | null {
  const disposal = createDisposalFormSchema(values, context).safeParse(values).data;
  if (!disposal) return null;
  const otherDisposals = context.position.disposals.filter(({ id }) => id !== disposal.id);
  const position = { ...context.position, disposals: sortDisposals([...otherDisposals, disposal]) };
  return {
    currency: disposal.currency,
    costBasis: calculateCostBasis(position, disposal, context.snapshots),
    realisedGain: calculateRealisedGain(position, disposal, context.snapshots),
  };
}
