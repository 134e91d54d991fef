import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_FILTER, type HoldingFilter } from '@/domain/holdingFilter';
import type { CatalogueItem } from '@/types/catalogue';

/** Unsaved state that one screen passes to another. It stays out of URLs, as it can be private. */
export interface NavigationState {
  holdingFilter: HoldingFilter;
  /** Set by the holding form while the catalogue is open above it. */
  onCataloguePick: ((item: CatalogueItem) => void) | null;
}

export type NavigationStore = StoreApi<NavigationState>;

export function createNavigationStore(): NavigationStore {
  return createStore<NavigationState>(() => ({
    holdingFilter: DEFAULT_FILTER,
    onCataloguePick: null,
  }));
}
