import type { Currency } from '@/constants/currencies';
import { DISPOSAL_TYPES_WITH_PROCEEDS, type DisposalType } from '@/constants/disposals';
import { findCatalogueItem, getCatalogueWeight } from '@/domain/catalogue';
import {
  calculateFineGrams,
  calculateMeltValue,
  convertKaratToFineness,
} from '@/domain/fineWeight';
import type { Disposal } from '@/types/disposal';
import type { Holding } from '@/types/holding';
import type { LedgerRecords } from '@/types/ledger';
import type { Purchase } from '@/types/purchase';

import type { DailyPrices } from './history';

const SALE_FRACTION_OF_MELT = 0.98;

export type Piece = Omit<Holding, 'id' | 'quantity' | 'createdAt' | 'updatedAt'>;

/** A holding described relative to today, from which dated and priced records are built. */
export interface Lot extends Pick<
  Holding,
  'quantity' | 'location' | 'year' | 'serialNumber' | 'notes'
> {
  piece: Piece;
  ageDays: number;
  purchase?: {
    dealer: string;
    premiumPercent: number;
    postage?: number;
    currency?: Currency;
    isSpotUnknown?: boolean;
  };
  disposal?: { type: DisposalType; quantity: number; ageDays: number };
}

export function getCataloguePiece(catalogueId: string): Piece {
  const item = findCatalogueItem(catalogueId);
  if (!item) throw new RangeError(`catalogueId ${catalogueId} is not in the catalogue`);
  return {
    catalogueId,
    name: item.name,
    metal: item.metal,
    form: item.form,
    ...getCatalogueWeight(item),
  };
}

export function buildJewelleryPiece(
  name: string,
  karat: number,
  grossWeight: number,
  stoneGrams = 0,
): Piece {
  const fineness = convertKaratToFineness(karat);
  return {
    name,
    metal: 'gold',
    form: 'jewellery',
    grossWeight,
    weightUnit: 'g',
    karat,
    fineness,
    stoneGrams,
  };
}

function buildLotPurchase(
  terms: NonNullable<Lot['purchase']>,
  holding: Holding,
  day: DailyPrices,
): Omit<Purchase, 'id'> {
  const { dealer, premiumPercent, postage = 0, currency = 'GBP', isSpotUnknown } = terms;
  const spot = (day.spot[holding.metal] ?? 0) * (day.fx[currency] ?? 1);
  const meltValue = calculateMeltValue(calculateFineGrams(holding, holding.quantity), spot);
  const price = Math.round(meltValue * (1 + premiumPercent / 100));
  const purchase = {
    holdingId: holding.id,
    date: day.date,
    price,
    postage,
    vat: 0,
    currency,
    dealer,
  };
  return isSpotUnknown ? purchase : { ...purchase, spotAtPurchase: spot, spotSource: 'recorded' };
}

function buildLotDisposal(
  { type, quantity }: NonNullable<Lot['disposal']>,
  holding: Holding,
  day: DailyPrices,
): Omit<Disposal, 'id'> {
  const meltValue = calculateMeltValue(
    calculateFineGrams(holding, quantity),
    day.spot[holding.metal] ?? 0,
  );
  const proceeds = DISPOSAL_TYPES_WITH_PROCEEDS.includes(type)
    ? Math.round(meltValue * SALE_FRACTION_OF_MELT)
    : 0;
  return { holdingId: holding.id, type, date: day.date, quantity, proceeds, currency: 'GBP' };
}

export function buildLotRecords(lots: Lot[], days: DailyPrices[]): LedgerRecords {
  const records: LedgerRecords = { holdings: [], purchases: [], disposals: [] };
  let idCount = 0;

  /** Returns a sequential id with the length of a UUID, so that stored sizes are realistic. */
  function createId(): string {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  }

  for (const { piece, ageDays, purchase, disposal, ...details } of lots) {
    const day = days[days.length - ageDays];
    const holding = {
      ...piece,
      ...details,
      id: createId(),
      createdAt: day.recordedAt,
      updatedAt: day.recordedAt,
    };
    records.holdings.push(holding);
    if (purchase) {
      records.purchases.push({ id: createId(), ...buildLotPurchase(purchase, holding, day) });
    }
    if (disposal) {
      const disposalDay = days[days.length - disposal.ageDays];
      records.disposals.push({
        id: createId(),
        ...buildLotDisposal(disposal, holding, disposalDay),
      });
    }
  }
  return records;
}
