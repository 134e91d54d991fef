import { updateSettings } from '@/domain/ledgerUpdates';
import type { Ledger } from '@/types/ledger';
import { randomLcg } from 'd3-random';
import { subDays } from 'date-fns/subDays';

import { buildLedgerWithHistory, generateDailyPrices } from './history';
import { buildLotRecords } from './lots';
import { SAMPLE_LOTS } from './sampleLots';

const HISTORY_DAY_COUNT = 730;
const PRICE_SEED = 7;

/** Returns 30 holdings with two years of snapshots that end the day before `now`. */
export function buildSampleLedger(now: Date): Ledger {
  const days = generateDailyPrices(HISTORY_DAY_COUNT, now, randomLcg(PRICE_SEED));
  const ledger = buildLedgerWithHistory(buildLotRecords(SAMPLE_LOTS, days), days, now);
  return updateSettings(ledger, { lastBackupAt: subDays(now, 3).toISOString() });
}
