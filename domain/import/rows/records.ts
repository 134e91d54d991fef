import { z } from 'zod';

import { METAL_LABELS } from '@/constants/metals';
import { disposalSchema, type Disposal } from '@/types/disposal';
import { holdingSchema, type Holding } from '@/types/holding';
import { quantitySchema } from '@/types/primitives';
import { purchaseSchema, type Purchase } from '@/types/purchase';
import { capitalizeText } from '@/utils/text';

import { findCatalogueItem, matchesCatalogueItem } from '../../catalogue';
import { PARTIAL_DATE } from '../cells/date';
import { findPieceForm } from '../cells/form';
import { SkippedRowError } from '../sheet';
import { readDisposal } from './disposal';
import { readCount } from './measures';
import { readPiece } from './piece';
import { proratePurchase, readPurchase } from './purchase';
import { readCell, readText, rejectCell, type Row } from './rowReader';

/** "10 x Britannia", "2 Sovereigns", "Maple x25" or "Tube of 25" */
const COUNT_IN_NAME =
  /^\d+ ?[x×]|^\d{1,3} (?!francs|pesos|dollars|cents)[a-z]+s$|\b[x×] ?\d+$|\b(tube|roll|box|lot|set) of \d+/i;

const RECORD_SCHEMAS = {
  holding: z.compile(holdingSchema),
  purchase: z.compile(purchaseSchema),
  disposal: z.compile(disposalSchema),
};

export interface RowRecords {
  holding: Holding;
  purchase: Purchase | null;
  disposal: Disposal | null;
}

export type HoldingIdentity = Pick<Holding, 'id' | 'importHash' | 'createdAt'>;

/**
 * Validates with the schema that the forms and storage use, and skips the row on its first error.
 */
function parseRecord<Output>(schema: z.ZodType<Output>, record: Output): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const fieldLabel = String(path[0] ?? '')
    .replace(/[A-Z]/g, ' $&')
    .toLowerCase();
  throw new SkippedRowError(fieldLabel ? `${capitalizeText(fieldLabel)}: ${message}` : message);
}

/**
 * A year such as "Mixed" or a date such as "Mar 2021" affects no figure, so it is kept in the
 * notes.
 */
function readYearAndNotes(row: Row): Pick<Holding, 'year' | 'notes'> {
  const yearText = String(readCell(row, 'year') ?? '');
  const dateText = readText(row, 'purchaseDate') ?? '';
  const year = /^[1-9]\d{0,3}([.,]0+)?$/.test(yearText) ? Number.parseInt(yearText, 10) : undefined;
  const noteLines = [
    readText(row, 'notes'),
    yearText && !year && `Year: ${yearText}`,
    PARTIAL_DATE.test(dateText) && `Bought: ${dateText}`,
  ];
  return { year, notes: noteLines.filter(Boolean).join('\n') || undefined };
}

/** Only an empty cell means one piece, and only if the name gives no count. */
function readQuantity(row: Row, name: string): number {
  const quantity = readCount(row, 'quantity');
  if (quantity !== undefined) return parseRecord(quantitySchema, quantity);
  if (readText(row, 'quantity') !== undefined) rejectCell(row, 'quantity', "isn't a whole number");
  if (COUNT_IN_NAME.test(name)) {
    throw new SkippedRowError('Its name gives a number of pieces. Put that in a Quantity column.');
  }
  return 1;
}

/** Throws `SkippedRowError` for a row that cannot be imported as it stands. */
export function readRecords(row: Row, { id, importHash, createdAt }: HoldingIdentity): RowRecords {
  const name = readText(row, 'name');
  const quantity = readQuantity(row, name ?? '');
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
  const { year, notes } = readYearAndNotes(row);
  const holding = {
    id,
    importHash,
    createdAt,
    updatedAt: createdAt,
    metal: piece.metal,
    grossWeight: piece.grossWeight,
    weightUnit: piece.weightUnit,
    stoneGrams: piece.stoneGrams,
    fineness: piece.fineness,
    karat: piece.karat,
    year,
    notes,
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
  const ids = { id, holdingId: id };
  return {
    holding: parseRecord(RECORD_SCHEMAS.holding, holding),
    purchase:
      purchase &&
      parseRecord(RECORD_SCHEMAS.purchase, {
        ...ids,
        ...proratePurchase(purchase, heldQuantity, quantity),
      }),
    disposal: disposal && parseRecord(RECORD_SCHEMAS.disposal, { ...ids, ...disposal }),
  };
}
