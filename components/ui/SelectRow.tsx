import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { LinkRow } from './LinkRow';
import { OptionSheet, type SelectProps } from './OptionSheet';

export function SelectRow<Value>({
  icon,
  ...selectProps
}: SelectProps<Value> & { icon: LucideIcon }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = selectProps;
  return (
    <>
      <LinkRow
        icon={icon}
        title={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selectProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
