import type { z } from 'zod';

import { METAL_LABELS } from '@/constants/metals';
import { disposalSchema, type Disposal } from '@/types/disposal';
import { holdingSchema, type Holding } from '@/types/holding';
import { quantitySchema } from '@/types/primitives';
import { purchaseSchema, type Purchase } from '@/types/purchase';
import { capitalizeText } from '@/utils/text';

import { findCatalogueItem, matchesCatalogueItem } from '../../catalogue';
import { findPieceForm } from '../cells/form';
import { SkippedRowError } from '../sheet';
import { readDisposal } from './disposal';
import { readCount } from './measures';
import { readPiece } from './piece';
import { proratePurchase, readPurchase } from './purchase';
import { readCell, readText, rejectCell, type Row } from './rowReader';

export interface RowRecords {
  holding: Holding;
  purchase: Purchase | null;
  disposal: Disposal | null;
}

export type HoldingIdentity = Pick<Holding, 'id' | 'importHash' | 'createdAt' | 'updatedAt'>;

/** Validates with the schema that the forms and storage use, and skips the row on its first error. */
function parseRecord<Output>(schema: z.ZodType<Output>, record: Output): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const fieldLabel = String(path[0] ?? '')
    .replace(/[A-Z]/g, ' $&')
    .toLowerCase();
  throw new SkippedRowError(fieldLabel ? `${capitalizeText(fieldLabel)}: ${message}` : message);
}

/** A year such as "Mixed" or "1920-46" does not affect the value, so it is kept in the notes. */
function readYearAndNotes(row: Row): Pick<Holding, 'year' | 'notes'> {
  const yearText = String(readCell(row, 'year') ?? '');
  const notes = readText(row, 'notes');
  if (/^[1-9]\d{0,3}([.,]0+)?$/.test(yearText))
    return { year: Number.parseInt(yearText, 10), notes };
  return {
    notes: [notes, yearText && `Year: ${yearText}`].filter(Boolean).join('\n') || undefined,
  };
}

/** Throws `SkippedRowError` for a row that cannot be imported as it stands. */
export function readRecords(row: Row, identity: HoldingIdentity): RowRecords {
  const name = readText(row, 'name');
  const quantity = parseRecord(quantitySchema, readCount(row, 'quantity') ?? 1);
  const heldQuantity = readCount(row, 'heldQuantity') ?? quantity;
  if (heldQuantity === 0) throw new SkippedRowError('It is no longer held.');
  if (heldQuantity > quantity) rejectCell(row, 'heldQuantity', 'is more than was acquired');

  const piece = readPiece(row, name ?? '', quantity);
  const item = findCatalogueItem(piece.catalogueId ?? readText(row, 'catalogueId'));
  const form =
    findPieceForm(readText(row, 'form') ?? '') ??
    item?.form ??
    findPieceForm(name ?? '') ??
    'other';
  const holding = {
    ...identity,
    ...piece,
    ...readYearAndNotes(row),
    catalogueId: item && matchesCatalogueItem(piece, item) ? item.id : undefined,
    name: name ?? `${METAL_LABELS[piece.metal]} ${form === 'other' ? 'piece' : form}`,
    form,
    quantity: heldQuantity,
    serialNumber: readText(row, 'serialNumber'),
    location: readText(row, 'location'),
  };

  const purchase = readPurchase(row, quantity);
  const disposal = readDisposal(row, heldQuantity, purchase);
  // A row has at most one purchase and one disposal, so each can share the holding's id.
  const ids = { id: identity.id, holdingId: identity.id };
  return {
    holding: parseRecord(holdingSchema, holding),
    purchase:
      purchase &&
      parseRecord(purchaseSchema, { ...ids, ...proratePurchase(purchase, heldQuantity, quantity) }),
    disposal: disposal && parseRecord(disposalSchema, { ...ids, ...disposal }),
  };
}
