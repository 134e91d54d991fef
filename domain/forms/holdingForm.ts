import { z } from 'zod';

import type { CatalogueItem } from '@/types/catalogue';
import { holdingSchema, type Holding } from '@/types/holding';
import { quantitySchema } from '@/types/primitives';

import { findCatalogueItem, matchesCatalogueItem } from '../catalogue';
import { calculateFineGrams } from '../fineWeight';
import { countDisposedPieces, type Position } from '../positions';
import { calculatePremium, type Premium } from '../premium';
import { createNumberField, createTextField, type TextSchema } from './fieldSchemas';
import type { FormContext } from './formContext';
import type { HoldingValues } from './holdingFormValues';
import { createPurchaseSchema, type PurchaseDraft } from './purchaseForm';
import { createWeightSchema } from './weightForm';

export interface HoldingFormContext extends FormContext {
  /** The stored position, when the form edits one. */
  original: Position | null;
}

export type HoldingDraft = Omit<Holding, 'id' | 'importHash' | 'createdAt' | 'updatedAt'>;

export interface HoldingFormOutput {
  holding: HoldingDraft;
  purchase: PurchaseDraft | null;
}

function getDisposedQuantity({ original }: HoldingFormContext): number {
  return countDisposedPieces(original?.disposals ?? []);
}

function createQuantityField(context: HoldingFormContext): TextSchema<number> {
  const disposedQuantity = getDisposedQuantity(context);
  return createNumberField(
    context.region,
    quantitySchema.min(
      disposedQuantity,
      `You've already disposed of ${disposedQuantity} of these.`,
    ),
  );
}

function findLinkedItem(
  catalogueId: string,
  piece: Parameters<typeof matchesCatalogueItem>[0],
): CatalogueItem | undefined {
  const item = findCatalogueItem(catalogueId);
  return item && matchesCatalogueItem(piece, item) ? item : undefined;
}

/**
 * Returns the schema for `values`. It depends on them, since a purchase is read with the lot's
 * metal and quantity.
 */
export function createHoldingFormSchema(
  values: HoldingValues,
  context: HoldingFormContext,
): z.ZodType<HoldingFormOutput> {
  const { shape } = holdingSchema;
  const quantity = createQuantityField(context).safeParse(values.quantity).data ?? 1;
  return z
    .object({
      name: createTextField(shape.name),
      metal: shape.metal,
      form: shape.form,
      quantity: createQuantityField(context),
      weight: createWeightSchema(context.region),
      location: createTextField(shape.location),
      year: createNumberField(context.region, shape.year),
      serialNumber: createTextField(shape.serialNumber),
      notes: createTextField(shape.notes),
      purchase: values.hasPurchase
        ? createPurchaseSchema({ ...context, metal: values.metal, quantity })
        : z.transform(() => null),
    })
    .transform(({ weight, purchase, ...fields }) => {
      // Only gold is described in karats. Another metal keeps the equivalent fineness.
      const holding = {
        ...fields,
        ...weight,
        karat: fields.metal === 'gold' ? weight.karat : undefined,
      };
      return {
        holding: { ...holding, catalogueId: findLinkedItem(values.catalogueId, holding)?.id },
        purchase,
      };
    });
}

/** Each figure is null until the fields that it depends on are valid. */
export interface HoldingPreview {
  /** Of the pieces still held. */
  fineGrams: number | null;
  linkedItem: CatalogueItem | null;
  purchase: PurchaseDraft | null;
  premium: Premium | null;
}

export function previewHolding(values: HoldingValues, context: HoldingFormContext): HoldingPreview {
  const { metal } = values;
  const weight = createWeightSchema(context.region).safeParse(values.weight).data;
  const quantity = createQuantityField(context).safeParse(values.quantity).data;
  const purchase =
    values.hasPurchase && quantity
      ? (createPurchaseSchema({ ...context, metal, quantity }).safeParse(values.purchase).data ??
        null)
      : null;
  return {
    fineGrams:
      weight && quantity
        ? calculateFineGrams(weight, quantity - getDisposedQuantity(context))
        : null,
    linkedItem: (weight && findLinkedItem(values.catalogueId, { ...weight, metal })) ?? null,
    purchase,
    premium: weight && quantity ? calculatePremium({ ...weight, quantity }, purchase) : null,
  };
}
