import type { ReactElement } from 'react';

import { Columns } from './Columns';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, InputProps {
  /** A control beside the input, such as its unit selector. */
  accessory?: ReactElement;
}

export function TextField({ hint, accessory, ...inputProps }: TextFieldProps): ReactElement {
  const input = <Input {...inputProps} />;
  return (
    <Field label={inputProps.label} hint={hint} error={inputProps.error}>
      {accessory ? (
        <Columns>
          {input}
          {accessory}
        </Columns>
      ) : (
        input
      )}
    </Field>
  );
}
