import { useStore } from 'zustand';

import { DEFAULT_FILTER, type HoldingFilter } from '@/domain/holdingFilter';

import { navigateToHoldings } from './navigation';
import { useStores } from './useStores';

export function useHoldingFilter(): [
  filter: HoldingFilter,
  updateFilter: (changes: Partial<HoldingFilter>) => void,
] {
  const { navigation } = useStores();
  const filter = useStore(navigation, ({ holdingFilter }) => holdingFilter);
  return [filter, (changes) => navigation.setState({ holdingFilter: { ...filter, ...changes } })];
}

/** The returned function opens Holdings with only `criteria` applied. */
export function useOpenFilteredHoldings(): (criteria: Partial<HoldingFilter>) => void {
  const { navigation } = useStores();
  return (criteria) => {
    navigation.setState({ holdingFilter: { ...DEFAULT_FILTER, ...criteria } });
    navigateToHoldings();
  };
}
