import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { Columns } from '@/components/ui/Columns';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { METAL_OPTIONS } from '@/constants/metals';
import { PIECE_FORM_OPTIONS } from '@/constants/pieces';
import { DEFAULT_FILTER, type StatusFilter } from '@/domain/holdingFilter';
import { useHoldingFilter } from '@/hooks/useHoldingFilter';
import { useLocationOptions } from '@/hooks/useLocationOptions';
import { buildOptions, toggleValue } from '@/utils/options';

export const STATUS_LABELS: Record<StatusFilter, string> = {
  current: 'Still held',
  held: 'Held in full',
  partlyDisposed: 'Partly disposed',
  disposed: 'Disposed',
  all: 'Any status',
};
const STATUS_OPTIONS = buildOptions(
  ['current', 'held', 'partlyDisposed', 'disposed', 'all'],
  STATUS_LABELS,
);

function FilterSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Section title={title}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>
    </Section>
  );
}

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [{ query, metals, forms, locationKeys, status }, updateFilter] = useHoldingFilter();
  const locationOptions = useLocationOptions();
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Columns>
          <Button
            variant="outline"
            label="Reset"
            onPress={() => updateFilter({ ...DEFAULT_FILTER, query })}
          />
          <Button label="Done" onPress={onClose} />
        </Columns>
      }
    >
      <FilterSection title="Metal">
        <ChipOptions
          options={METAL_OPTIONS}
          selectedValues={metals}
          onPress={(metal) => updateFilter({ metals: toggleValue(metals, metal) })}
        />
      </FilterSection>
      <FilterSection title="Form">
        <ChipOptions
          options={PIECE_FORM_OPTIONS}
          selectedValues={forms}
          onPress={(form) => updateFilter({ forms: toggleValue(forms, form) })}
        />
      </FilterSection>
      <FilterSection title="Status">
        <ChipOptions
          options={STATUS_OPTIONS}
          selectedValues={[status]}
          onPress={(value) => updateFilter({ status: value })}
        />
      </FilterSection>
      <FilterSection title="Location">
        <ChipOptions
          options={locationOptions}
          selectedValues={locationKeys}
          onPress={(key) => updateFilter({ locationKeys: toggleValue(locationKeys, key) })}
        />
      </FilterSection>
    </Sheet>
  );
}
