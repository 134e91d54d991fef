import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { METAL_OPTIONS } from '@/constants/metals';
import { PIECE_FORM_LABELS } from '@/constants/pieces';
import { DEFAULT_FILTER } from '@/domain/holdingFilter';
import type { HoldingSort } from '@/domain/holdingSort';
import { useHoldingFilter } from '@/hooks/useHoldingFilter';
import { useSettings } from '@/hooks/useLedger';
import { useLocationOptions } from '@/hooks/useLocationOptions';
import { joinDetails } from '@/utils/text';

import { FilterSheet, STATUS_LABELS } from './FilterSheet';
import { SORT_LABELS, SortSheet } from './SortSheet';

interface HoldingListControlsProps {
  sort: HoldingSort;
  onSortChange: (sort: HoldingSort) => void;
}

export function HoldingListControls({
  sort,
  onSortChange,
}: HoldingListControlsProps): ReactElement {
  const [filter, updateFilter] = useHoldingFilter();
  const [openSheet, setOpenSheet] = useState<'filter' | 'sort' | null>(null);
  const { stealth } = useSettings();
  const sheetCriteria = joinDetails([
    filter.isPremiumUnknown && 'Premium unknown',
    ...filter.forms.map((form) => PIECE_FORM_LABELS[form]),
    ...useLocationOptions().map(({ value, label }) => filter.locationKeys.includes(value) && label),
    filter.status !== DEFAULT_FILTER.status && STATUS_LABELS[filter.status],
  ]);
  const hasSheetCriteria = sheetCriteria !== '';

  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <SearchField
            label="Search holdings"
            placeholder={stealth ? 'Name' : 'Name, dealer or notes'}
            value={filter.query}
            onChange={(query) => updateFilter({ query })}
          />
        </View>
        <Pressable
          role="button"
          aria-label="Filters"
          onPress={() => setOpenSheet('filter')}
          className={`w-12 items-center justify-center rounded-control border active:opacity-60 ${hasSheetCriteria ? 'border-accent bg-accent' : 'border-border bg-input'}`}
        >
          <Icon
            icon={SlidersHorizontal}
            color={hasSheetCriteria ? 'onAccent' : 'foreground'}
            size={18}
          />
        </Pressable>
      </View>
      <ChipRow>
        <Chip
          label={SORT_LABELS[sort.key]}
          accessibilityLabel={`Sort: ${SORT_LABELS[sort.key]}, ${sort.direction}`}
          icon={sort.direction === 'descending' ? ArrowDownWideNarrow : ArrowUpNarrowWide}
          onPress={() => setOpenSheet('sort')}
        />
        {hasSheetCriteria && (
          <Chip
            label={sheetCriteria}
            accessibilityLabel={`Remove filter: ${sheetCriteria}`}
            icon={X}
            isSelected
            onPress={() =>
              updateFilter({ ...DEFAULT_FILTER, query: filter.query, metals: filter.metals })
            }
          />
        )}
        <Chip
          label="All"
          accessibilityLabel="All metals"
          isSelected={filter.metals.length === 0}
          onPress={() => updateFilter({ metals: [] })}
        />
        <ChipOptions
          options={METAL_OPTIONS}
          selectedValues={filter.metals}
          onPress={(metal) => updateFilter({ metals: [metal] })}
        />
      </ChipRow>
      {openSheet === 'filter' && <FilterSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'sort' && (
        <SortSheet sort={sort} onChange={onSortChange} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
