import { CURRENCIES } from '@/constants/currencies';
import { DISPOSAL_TYPES } from '@/constants/disposals';
import { CATALOGUE } from '@/domain/catalogue';
import type { Ledger } from '@/types/ledger';
import { randomLcg } from 'd3-random';

import { buildLedgerWithHistory, generateDailyPrices } from './history';
import {
  buildJewelleryPiece,
  buildLotRecords,
  getCataloguePiece,
  type Lot,
  type Piece,
} from './lots';

const JEWELLERY_NAMES = ['Signet ring', 'Curb chain', 'Bangle', 'Médaille', 'Pocket watch case'];
const KARATS = [9, 14, 18, 22];
const NOTES = [
  'In capsules.',
  'Light toning on the reverse.',
  'Boxed, with certificate.',
  'Achat à Genève.',
];

interface GeneratorOptions {
  holdingCount: number;
  seed: number;
  now: Date;
  dayCount?: number;
}

/** Returns varied holdings, purchases and disposals, with ten years of snapshots by default. */
export function generateLedger({
  holdingCount,
  seed,
  now,
  dayCount = 3650,
}: GeneratorOptions): Ledger {
  const getRandom = randomLcg(seed);

  function pickInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getRandom() * (maximum - minimum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[pickInteger(0, items.length - 1)];
  }

  function pickOptional<Value>(probability: number, value: Value): Value | undefined {
    return getRandom() < probability ? value : undefined;
  }

  function generatePiece(): Piece {
    return getRandom() < 0.9
      ? getCataloguePiece(pickItem(CATALOGUE).id)
      : buildJewelleryPiece(
          pickItem(JEWELLERY_NAMES),
          pickItem(KARATS),
          pickInteger(20, 600) / 10,
          pickInteger(0, 10) / 10,
        );
  }

  function generateLot(): Lot {
    const quantity = pickItem([1, 1, 1, 2, 3, 5, 10, 25]);
    const ageDays = pickInteger(1, dayCount);
    return {
      piece: generatePiece(),
      quantity,
      ageDays,
      year: pickOptional(0.5, pickInteger(1880, 2026)),
      serialNumber: pickOptional(0.15, `S${pickInteger(100_000, 999_999)}`),
      location: pickOptional(0.9, `Box ${pickInteger(1, 24)}`),
      notes: pickOptional(0.3, pickItem(NOTES)),
      purchase: pickOptional(0.85, {
        dealer: `Dealer ${pickInteger(1, 40)}`,
        premiumPercent: pickInteger(5, 250) / 10,
        postage: pickItem([0, 0, 495, 850]),
        currency: pickOptional(0.15, pickItem(CURRENCIES)),
        isSpotUnknown: getRandom() < 0.1,
      }),
      disposal: pickOptional(0.15, {
        type: pickItem(DISPOSAL_TYPES),
        quantity: pickInteger(1, quantity),
        ageDays: pickInteger(1, ageDays),
      }),
    };
  }

  const days = generateDailyPrices(dayCount, now, getRandom);
  const lots = Array.from({ length: holdingCount }, generateLot);
  return buildLedgerWithHistory(buildLotRecords(lots, days), days, now);
}
