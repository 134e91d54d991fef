import { buildPositions, type Position } from '@/domain/positions';
import { buildPremiumReport, type PremiumReport } from '@/domain/premiumReport';
import { resolvePrices, type Prices } from '@/domain/prices';
import { calculateTotals, type Totals } from '@/domain/totals';
import type { Ledger } from '@/types/ledger';
import { memoizeLatest } from '@/utils/memoize';

// Each selector caches its latest result, so all mounted screens share one calculation per change.

export const selectPrices = memoizeLatest((ledger: Ledger): Prices =>
  resolvePrices(ledger.quotes, ledger.snapshots, ledger.settings.currency),
);

export const selectPositions = memoizeLatest((ledger: Ledger): Position[] =>
  buildPositions(ledger, selectPrices(ledger)),
);

export const selectTotals = memoizeLatest((ledger: Ledger): Totals =>
  calculateTotals(selectPositions(ledger)),
);

export const selectPremiumReport = memoizeLatest((ledger: Ledger): PremiumReport =>
  buildPremiumReport(selectPositions(ledger), ledger.settings.currency, ledger.snapshots),
);
