import type { ReactElement } from 'react';

import { FormSegmentedControl } from '@/components/ui/FormSegmentedControl';
import { FormTextField } from '@/components/ui/FormTextField';
import { WEIGHT_UNITS } from '@/constants/units';
import { createPuritySchema } from '@/domain/forms/weightForm';
import { useFormatter } from '@/hooks/useFormatter';
import { buildOptions } from '@/utils/options';

import type { HoldingSectionProps } from './sectionProps';

const UNIT_OPTIONS = buildOptions(WEIGHT_UNITS);
const PURITY_MODE_OPTIONS = buildOptions(['karat', 'fineness'], {
  karat: 'Karat',
  fineness: 'Fineness',
});

export function WeightFields({
  form: { control },
  values,
  context,
}: HoldingSectionProps): ReactElement {
  const formatter = useFormatter();
  const { purity } = values.weight;
  const fineness = createPuritySchema(context.region).safeParse(purity).data?.fineness;
  const isConverted = fineness !== undefined && Number.parseInt(purity[purity.mode], 10) >= 1;
  return (
    <>
      <FormTextField
        control={control}
        name="weight.grossWeight"
        label="Gross weight, each"
        inputMode="decimal"
        accessory={
          <FormSegmentedControl
            control={control}
            name="weight.weightUnit"
            label="Weight unit"
            options={UNIT_OPTIONS}
          />
        }
      />
      <FormTextField
        key={purity.mode}
        control={control}
        name={`weight.purity.${purity.mode}`}
        label="Purity"
        inputMode="decimal"
        placeholder={purity.mode === 'karat' ? '1 to 24' : '0.925 or 925'}
        suffix={isConverted ? `= ${formatter.formatFineness(fineness)}` : undefined}
        accessory={
          <FormSegmentedControl
            control={control}
            name="weight.purity.mode"
            label="Purity scale"
            options={PURITY_MODE_OPTIONS}
          />
        }
      />
    </>
  );
}
