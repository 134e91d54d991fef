import { getDayNumber } from '@/utils/dates';

import { getAcquisitionDate, type Position } from './positions';
import { calculatePremium } from './premium';

export type SortKey = 'value' | 'fineWeight' | 'date' | 'premium';

export interface HoldingSort {
  key: SortKey;
  direction: 'ascending' | 'descending';
}

export const DEFAULT_SORT: HoldingSort = { key: 'value', direction: 'descending' };

const SORT_VALUE_GETTERS: Record<SortKey, (position: Position) => number | null> = {
  value: ({ meltValue }) => meltValue,
  fineWeight: ({ fineGrams }) => fineGrams,
  date: (position) => getDayNumber(getAcquisitionDate(position)),
  premium: ({ holding, purchase }) => calculatePremium(holding, purchase)?.percent ?? null,
};

/** A position whose sort value is unknown comes last in both directions. */
export function sortPositions(positions: Position[], { key, direction }: HoldingSort): Position[] {
  const getSortValue = SORT_VALUE_GETTERS[key];
  const sign = direction === 'ascending' ? 1 : -1;
  return positions
    .map((position) => {
      const value = getSortValue(position);
      return { position, rank: value === null ? Number.MAX_VALUE : value * sign };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ position }) => position);
}
