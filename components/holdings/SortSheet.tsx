import type { ReactElement } from 'react';

import { OptionList } from '@/components/ui/OptionList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import type { HoldingSort, SortKey } from '@/domain/holdingSort';
import { buildOptions } from '@/utils/options';

export const SORT_LABELS: Record<SortKey, string> = {
  value: 'Value',
  fineWeight: 'Fine weight',
  date: 'Date',
  premium: 'Premium',
};
const SORT_OPTIONS = buildOptions(['value', 'fineWeight', 'date', 'premium'], SORT_LABELS);

const DIRECTIONS = ['descending', 'ascending'] as const;
const AMOUNT_DIRECTION_OPTIONS = buildOptions(DIRECTIONS, {
  descending: 'Highest first',
  ascending: 'Lowest first',
});
const DATE_DIRECTION_OPTIONS = buildOptions(DIRECTIONS, {
  descending: 'Newest first',
  ascending: 'Oldest first',
});

interface SortSheetProps {
  sort: HoldingSort;
  onChange: (sort: HoldingSort) => void;
  onClose: () => void;
}

export function SortSheet({ sort, onChange, onClose }: SortSheetProps): ReactElement {
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <SegmentedControl
        label="Order"
        options={sort.key === 'date' ? DATE_DIRECTION_OPTIONS : AMOUNT_DIRECTION_OPTIONS}
        value={sort.direction}
        onChange={(direction) => onChange({ ...sort, direction })}
      />
      <OptionList
        options={SORT_OPTIONS}
        value={sort.key}
        onChange={(key) => {
          onChange({ ...sort, key });
          onClose();
        }}
      />
    </Sheet>
  );
}
