import { groups, least, mean } from 'd3-array';

import type { Currency } from '@/constants/currencies';
import type { Holding } from '@/types/holding';
import type { MinorUnits } from '@/types/primitives';
import type { Purchase } from '@/types/purchase';
import type { DailySnapshot } from '@/types/spot';
import { getLabelKey } from '@/utils/text';

import { calculateChange, type Change } from './change';
import { calculateCost, convertCost } from './cost';
import { hasUnknownPremium } from './holdingFilter';
import type { Position } from './positions';
import { calculatePremium } from './premium';

export interface KnownPremium {
  holding: Holding;
  purchase: Purchase;
  percent: number;
  meltAtPurchase: MinorUnits;
}

export interface DealerPremium {
  dealer: string | undefined;
  purchaseCount: number;
  averagePercent: number;
}

export interface PremiumReport {
  knownCount: number;
  unknownCount: number;
  averagePercent: number | null;
  /** Total cost over total melt in the display currency. Its `percent` is the weighted average. */
  totalPremium: Change | null;
  /** Purchases left out of `totalPremium` for lack of an exchange rate. */
  missingRateCount: number;
  /** Lowest average first. */
  dealers: DealerPremium[];
  bestBuy: KnownPremium | null;
}

function listKnownPremiums(positions: Position[]): KnownPremium[] {
  return positions.flatMap(({ holding, purchase }) => {
    const premium = calculatePremium(holding, purchase);
    if (!purchase || !premium || premium.percent === null) return [];
    return { holding, purchase, percent: premium.percent, meltAtPurchase: premium.meltAtPurchase };
  });
}

function sumPremiums(
  premiums: KnownPremium[],
  currency: Currency,
  snapshots: DailySnapshot[],
): Pick<PremiumReport, 'totalPremium' | 'missingRateCount'> {
  let totalCost = 0;
  let totalMelt = 0;
  let missingRateCount = 0;
  for (const { purchase, meltAtPurchase } of premiums) {
    const cost = convertCost(purchase, currency, snapshots);
    const isForeign = purchase.currency !== currency;
    const originalCost = calculateCost(purchase);
    // The rate is the ratio of the two costs, which a cost of zero leaves unknown.
    if (cost === null || (isForeign && originalCost === 0)) {
      missingRateCount += 1;
      continue;
    }
    const rate = isForeign ? cost / originalCost : 1;
    totalCost += cost;
    totalMelt += Math.round(meltAtPurchase * rate);
  }
  const hasTotal = missingRateCount < premiums.length;
  return {
    totalPremium: hasTotal ? calculateChange(totalMelt, totalCost, currency) : null,
    missingRateCount,
  };
}

export function buildPremiumReport(
  positions: Position[],
  currency: Currency,
  snapshots: DailySnapshot[],
): PremiumReport {
  const premiums = listKnownPremiums(positions);
  const dealers = groups(premiums, ({ purchase }) => getLabelKey(purchase.dealer ?? '')).map(
    ([, members]) => ({
      dealer: members[0].purchase.dealer,
      purchaseCount: members.length,
      averagePercent: mean(members, ({ percent }) => percent) ?? 0,
    }),
  );
  return {
    knownCount: premiums.length,
    unknownCount: positions.filter(hasUnknownPremium).length,
    averagePercent: mean(premiums, ({ percent }) => percent) ?? null,
    ...sumPremiums(premiums, currency, snapshots),
    dealers: dealers.sort((first, second) => first.averagePercent - second.averagePercent),
    bestBuy: least(premiums, ({ percent }) => percent) ?? null,
  };
}
