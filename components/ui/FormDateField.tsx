import { useImperativeHandle, useRef, use, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from './DateField';
import type { FormFieldBinding } from './FormTextField';
import { ScrollToViewContext } from './Screen';

/** A picker takes no keyboard focus, so the form's request to focus its error scrolls to it. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldBinding<Values, Output> & { label: string }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(viewRef.current) }));
  return (
    <View ref={viewRef} collapsable={false}>
      <DateField
        label={label}
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
      />
    </View>
  );
}
