import { useMemo } from 'react';

import { listDistinctLabels } from '@/domain/labels';
import { normalizeSearchText } from '@/utils/text';

import { useLedger } from './useLedger';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the used locations or dealers that contain `text`. There are none in stealth mode. */
export function useLabelSuggestions(fieldName: 'location' | 'dealer', text: string): string[] {
  const { holdings, purchases, settings } = useLedger();
  const labels = useMemo(
    () =>
      listDistinctLabels(
        fieldName === 'location'
          ? holdings.map(({ location }) => location)
          : purchases.map(({ dealer }) => dealer),
      ),
    [fieldName, holdings, purchases],
  );
  if (settings.stealth) return [];
  // Once a label is chosen, the others stay available.
  const query = labels.includes(text) ? '' : normalizeSearchText(text.trim());
  return labels
    .filter((label) => normalizeSearchText(label).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
