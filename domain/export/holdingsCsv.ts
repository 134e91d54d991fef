import type { Ledger } from '@/types/ledger';
import type { SpotQuote } from '@/types/spot';
import { convertFromGrams } from '@/utils/units';

import type { Position } from '../positions';
import { calculatePremium } from '../premium';
import { resolvePrices } from '../prices';
import { buildAmountCell, buildCsv, buildWeightCell, type CsvCell } from './csv';

/** The columns in file order. They are documented for users, and the importer recognises them. */
export const HOLDING_HEADERS = {
  name: 'Name',
  metal: 'Metal',
  form: 'Form',
  year: 'Year',
  serialNumber: 'Serial number',
  quantity: 'Quantity acquired',
  heldQuantity: 'Quantity held',
  grossWeight: 'Gross weight each',
  weightUnit: 'Weight unit',
  stones: 'Stones each (g)',
  purity: 'Fineness',
  karat: 'Karat',
  fineGrams: 'Fine weight held (g)',
  fineOzt: 'Fine weight held (ozt)',
  meltValue: 'Melt value',
  meltCurrency: 'Melt currency',
  currentSpot: 'Spot used (per ozt)',
  currentSpotTime: 'Spot used time',
  currentSpotSource: 'Spot used source',
  purchaseDate: 'Purchase date',
  price: 'Total price',
  postage: 'Postage',
  vat: 'VAT',
  currency: 'Purchase currency',
  dealer: 'Dealer',
  spot: 'Spot at purchase (per ozt)',
  spotSource: 'Spot at purchase source',
  premium: 'Premium',
  convertedCost: 'Converted cost',
  convertedCurrency: 'Converted cost currency',
  location: 'Location',
  notes: 'Notes',
  catalogueId: 'Catalogue ID',
  holdingId: 'Holding ID',
};
type ColumnName = keyof typeof HOLDING_HEADERS;

function buildCells(
  { holding, purchase, heldQuantity, fineGrams, meltValue }: Position,
  quote: SpotQuote | null,
): Record<ColumnName, CsvCell> {
  return {
    name: holding.name,
    metal: holding.metal,
    form: holding.form,
    year: holding.year,
    serialNumber: holding.serialNumber,
    quantity: holding.quantity,
    heldQuantity,
    grossWeight: holding.grossWeight,
    weightUnit: holding.weightUnit,
    stones: holding.stoneGrams,
    purity: holding.fineness,
    karat: holding.karat,
    fineGrams: buildWeightCell(fineGrams),
    fineOzt: buildWeightCell(convertFromGrams(fineGrams, 'ozt')),
    meltValue: buildAmountCell(meltValue),
    meltCurrency: quote?.currency,
    currentSpot: quote?.price,
    currentSpotTime: quote?.fetchedAt,
    currentSpotSource: quote && (quote.isManual ? 'manual' : 'fetched'),
    purchaseDate: purchase?.date,
    price: buildAmountCell(purchase?.price),
    postage: buildAmountCell(purchase?.postage),
    vat: buildAmountCell(purchase?.vat),
    currency: purchase?.currency,
    dealer: purchase?.dealer,
    spot: purchase?.spotAtPurchase,
    spotSource: purchase?.spotSource,
    premium: buildAmountCell(calculatePremium(holding, purchase)?.amount),
    convertedCost: buildAmountCell(purchase?.convertedCost?.amount),
    convertedCurrency: purchase?.convertedCost?.currency,
    location: holding.location,
    notes: holding.notes,
    catalogueId: holding.catalogueId,
    holdingId: holding.id,
  };
}

/** The location column exists only while `settings.csvIncludeLocations` is true. */
export function buildHoldingsCsv(
  positions: Position[],
  { quotes, snapshots, settings }: Ledger,
): string {
  const prices = resolvePrices(quotes, snapshots, settings.currency);
  const columnNames = (Object.keys(HOLDING_HEADERS) as ColumnName[]).filter(
    (name) => name !== 'location' || settings.csvIncludeLocations,
  );
  const rows = positions.map((position) => {
    const cells = buildCells(position, prices[position.holding.metal]);
    return columnNames.map((name) => cells[name]);
  });
  return buildCsv(
    columnNames.map((name) => HOLDING_HEADERS[name]),
    rows,
  );
}
