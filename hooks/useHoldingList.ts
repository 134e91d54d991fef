import { useMemo } from 'react';

import {
  buildSearchIndex,
  filterPositions,
  searchPositions,
  type HoldingFilter,
} from '@/domain/holdingFilter';
import { sortPositions, type HoldingSort } from '@/domain/holdingSort';
import type { Position } from '@/domain/positions';

import { usePositions, useSettings } from './useLedger';

/** Sorts and filters before searching, so that a keystroke repeats only the search. */
export function useHoldingList(filter: HoldingFilter, sort: HoldingSort): Position[] {
  const positions = usePositions();
  const { stealth } = useSettings();
  const { query, metals, forms, locationKeys, status, isPremiumUnknown } = filter;

  const sortedPositions = useMemo(
    () =>
      sortPositions(
        filterPositions(positions, { metals, forms, locationKeys, status, isPremiumUnknown }),
        sort,
      ),
    [positions, metals, forms, locationKeys, status, isPremiumUnknown, sort],
  );
  const isSearching = query !== '';
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(sortedPositions, stealth) : null),
    [isSearching, sortedPositions, stealth],
  );
  return useMemo(
    () => (searchIndex ? searchPositions(searchIndex, query) : sortedPositions),
    [searchIndex, query, sortedPositions],
  );
}
