import { useMemo } from 'react';

import { NO_LOCATION_KEY } from '@/domain/holdingFilter';
import { listDistinctLabels } from '@/domain/labels';
import type { Option } from '@/utils/options';
import { getLabelKey } from '@/utils/text';

import { useFormatter } from './useFormatter';
import { useLedger } from './useLedger';

/** Returns an option for each location key in the ledger, with labels masked in stealth mode. */
export function useLocationOptions(): Option<string>[] {
  const { holdings } = useLedger();
  const formatter = useFormatter();
  return useMemo(() => {
    const locations = holdings.map(({ location }) => location);
    const options = listDistinctLabels(locations).map((label) => ({
      value: getLabelKey(label),
      label: formatter.formatPrivateText(label),
    }));
    return locations.includes(undefined)
      ? [...options, { value: NO_LOCATION_KEY, label: 'No location' }]
      : options;
  }, [holdings, formatter]);
}
