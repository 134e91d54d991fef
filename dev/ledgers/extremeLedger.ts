import { MAX_LABEL_LENGTH } from '@/constants/limits';
import type { Ledger } from '@/types/ledger';
import { randomLcg } from 'd3-random';

import { buildLedgerWithHistory, generateDailyPrices } from './history';
import { buildLotRecords, getCataloguePiece, type Lot } from './lots';

function padLabel(text: string): string {
  return text.padEnd(MAX_LABEL_LENGTH, `, ${text}`).trim();
}

const LOTS: Lot[] = [
  {
    piece: {
      ...getCataloguePiece('gold-bar-1-kg'),
      name: padLabel('Cast kilo bar in sealed assay packaging'),
    },
    quantity: 9_500,
    ageDays: 60,
    year: 2019,
    location: padLabel('Bonded warehouse, lower strongroom'),
    serialNumber: padLabel('WM0000001'),
    notes: padLabel('Audited every quarter'),
    purchase: { dealer: padLabel('International bullion clearing house'), premiumPercent: 1.2 },
    disposal: { type: 'sold', quantity: 1_500, ageDays: 20 },
  },
  {
    piece: getCataloguePiece('gb-silver-britannia-1-oz'),
    quantity: 1_000_000,
    ageDays: 45,
    purchase: { dealer: 'Harbour Metals', premiumPercent: 1_250 },
  },
  {
    piece: {
      ...getCataloguePiece('gold-bar-1-g'),
      catalogueId: undefined,
      name: 'Gold flake',
      grossWeight: 0.02,
      form: 'other',
    },
    quantity: 1,
    ageDays: 3,
  },
];

/** Returns a ledger that strains layouts: the longest labels, nine-digit totals and no backup. */
export function buildExtremeLedger(now: Date): Ledger {
  const days = generateDailyPrices(60, now, randomLcg(3));
  return buildLedgerWithHistory(buildLotRecords(LOTS, days), days, now);
}
