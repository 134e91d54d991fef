import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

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

/**
 * A covered screen stays mounted, so it skips changes until it has focus again. A change of settings,
 * such as stealth mode, renders every screen at once.
 */
function useLedgerSelector<Value>(selectValue: (ledger: Ledger) => Value): Value {
  const store = useStores().ledger;
  const navigation = useNavigation();
  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        navigation.addListener('focus', onChange),
        store.subscribe(({ ledger }, previous) => {
          if (navigation.isFocused() || ledger.settings !== previous.ledger.settings) onChange();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribeToChanges, () => selectValue(store.getState().ledger));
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
