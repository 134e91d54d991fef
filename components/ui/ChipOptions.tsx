import type { ReactNode } from 'react';

import type { Option } from '@/utils/options';

import { Chip } from './Chip';

interface ChipOptionsProps<Value> {
  options: Option<Value>[];
  selectedValues: Value[];
  onPress: (value: Value) => void;
}

/** Renders a chip for each option. The parent decides whether they scroll or wrap. */
export function ChipOptions<Value>({
  options,
  selectedValues,
  onPress,
}: ChipOptionsProps<Value>): ReactNode {
  return options.map(({ value, label }) => (
    <Chip
      key={String(value)}
      label={label}
      isSelected={selectedValues.includes(value)}
      onPress={() => onPress(value)}
    />
  ));
}
