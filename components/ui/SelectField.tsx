import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { OptionSheet, type SelectProps } from './OptionSheet';
import { PickerField } from './PickerField';

export function SelectField<Value>(props: SelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <PickerField
        label={props.label}
        valueText={selectedOption?.label ?? ''}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
