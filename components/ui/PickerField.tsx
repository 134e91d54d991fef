import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Field, getInputBoxClassName, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerField({
  valueText,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        className={`${getInputBoxClassName(fieldProps.error)} gap-1 px-3 py-1 active:opacity-60`}
      >
        <Text variant="input" className="flex-1">
          {valueText}
        </Text>
        <Icon icon={icon} color="muted" size={18} />
      </Pressable>
    </Field>
  );
}
