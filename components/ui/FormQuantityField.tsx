import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { MAX_QUANTITY } from '@/constants/limits';

import type { FieldProps } from './Field';
import { FormTextField, type FormFieldBinding } from './FormTextField';
import { IconButton } from './IconButton';

/** A longer quantity needs the width that the step buttons take. */
const MAX_STEPPED_LENGTH = 2;

export function FormQuantityField<Values extends FieldValues, Output>({
  maximum = MAX_QUANTITY,
  ...props
}: FormFieldBinding<Values, Output> & FieldProps & { maximum?: number }): ReactElement {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;

  function stepQuantity(step: number): void {
    const quantity = Number.parseInt(value, 10) || 0;
    onChange(String(Math.min(Math.max(quantity + step, 1), maximum)));
  }

  return (
    <FormTextField
      {...props}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        value.length <= MAX_STEPPED_LENGTH && (
          <>
            <IconButton
              icon={Minus}
              tone="plain"
              label="One fewer"
              onPress={() => stepQuantity(-1)}
            />
            <IconButton icon={Plus} tone="plain" label="One more" onPress={() => stepQuantity(1)} />
          </>
        )
      }
    />
  );
}
