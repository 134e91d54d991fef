import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Option } from '@/utils/options';

import type { FormFieldBinding } from './FormTextField';
import { SegmentedControl } from './SegmentedControl';

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormFieldBinding<Values, Output> & { label: string; options: Option<string>[] }): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SegmentedControl label={label} options={options} value={value} onChange={onChange} />;
}
