import { useStore } from 'zustand';

import type { Position } from '@/domain/positions';
import type { PremiumReport } from '@/domain/premiumReport';
import type { Prices } from '@/domain/prices';
import type { Totals } from '@/domain/totals';
import {
  selectPositions,
  selectPremiumReport,
  selectPrices,
  selectTotals,
} from '@/store/selectors';
import type { Ledger } from '@/types/ledger';
import type { Settings } from '@/types/settings';

import { useStores } from './useStores';

function useLedgerSelector<Value>(selectValue: (ledger: Ledger) => Value): Value {
  return useStore(useStores().ledger, ({ ledger }) => selectValue(ledger));
}

export function useLedger(): Ledger {
  return useLedgerSelector((ledger) => ledger);
}

export function useSettings(): Settings {
  return useLedgerSelector(({ settings }) => settings);
}

export function usePrices(): Prices {
  return useLedgerSelector(selectPrices);
}

export function usePositions(): Position[] {
  return useLedgerSelector(selectPositions);
}

export function usePosition(holdingId: string | undefined): Position | undefined {
  return usePositions().find(({ holding }) => holding.id === holdingId);
}

export function useTotals(): Totals {
  return useLedgerSelector(selectTotals);
}

export function usePremiumReport(): PremiumReport {
  return useLedgerSelector(selectPremiumReport);
}
