import type { ReactElement } from 'react';

import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import { Columns } from '@/components/ui/Columns';
import { Field } from '@/components/ui/Field';
import { FormQuantityField } from '@/components/ui/FormQuantityField';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { METAL_OPTIONS, type Metal } from '@/constants/metals';
import { PIECE_FORM_OPTIONS } from '@/constants/pieces';

import type { HoldingSectionProps } from './sectionProps';

export function PieceFields({
  form: { control, setValue },
  values,
  context,
}: HoldingSectionProps): ReactElement {
  const hasDisposals = context.original !== null && context.original.status !== 'held';

  function selectMetal(metal: Metal): void {
    setValue('metal', metal, { shouldDirty: true });
    // Only gold is described in karats.
    if (metal !== 'gold' && values.weight.purity.karat === '') {
      setValue('weight.purity.mode', 'fineness');
    }
  }

  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Field label="Metal">
        <ChipRow>
          <ChipOptions
            options={METAL_OPTIONS}
            selectedValues={[values.metal]}
            onPress={selectMetal}
          />
        </ChipRow>
      </Field>
      <Columns>
        <SelectField
          label="Form"
          options={PIECE_FORM_OPTIONS}
          value={values.form}
          onChange={(form) => setValue('form', form, { shouldDirty: true })}
        />
        <FormQuantityField
          control={control}
          name="quantity"
          label="Quantity"
          hint={hasDisposals ? 'Including those disposed of' : undefined}
        />
      </Columns>
    </>
  );
}
