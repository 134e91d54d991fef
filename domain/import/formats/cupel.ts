import type { KnownFormat } from './knownFormat';
import { HOLDING_HEADERS } from '../../export/holdingsCsv';

/** The other columns of the export are derived from these. */
const STORED_FIELDS = [
  'name',
  'metal',
  'form',
  'year',
  'serialNumber',
  'quantity',
  'heldQuantity',
  'grossWeight',
  'weightUnit',
  'stones',
  'purity',
  'karat',
  'purchaseDate',
  'price',
  'postage',
  'vat',
  'currency',
  'dealer',
  'spot',
  'spotSource',
  'convertedCost',
  'convertedCurrency',
  'location',
  'notes',
  'catalogueId',
  'holdingId',
] as const;

export const CUPEL_FORMAT: KnownFormat = {
  name: 'Cupel',
  signature: [HOLDING_HEADERS.quantity, HOLDING_HEADERS.heldQuantity, HOLDING_HEADERS.holdingId],
  columns: Object.fromEntries(
    STORED_FIELDS.map((field) => [field, { header: HOLDING_HEADERS[field] }]),
  ),
  hasUngroupedNumbers: true,
  answers: { catalogueWeight: 'sheet' },
  isZeroPriceValid: true,
};
