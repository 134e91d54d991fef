import type { ReactElement } from 'react';

import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

export interface SelectProps<Value> extends OptionListProps<Value> {
  label: string;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <OptionList
        options={options}
        value={value}
        onChange={(selectedValue) => {
          onClose();
          if (selectedValue !== value) onChange(selectedValue);
        }}
      />
    </Sheet>
  );
}
