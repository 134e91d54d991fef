import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/ui/Columns';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { previewHolding } from '@/domain/forms/holdingForm';
import type { HoldingValues } from '@/domain/forms/holdingFormValues';

import { CatalogueLink } from './CatalogueLink';
import { LabelSuggestions } from './LabelSuggestions';
import { PieceFields } from './PieceFields';
import { PurchaseSection } from './PurchaseSection';
import type { HoldingFormBinding } from './sectionProps';
import { WeightFields } from './WeightFields';

/** Memoised, so that the stages of a save do not each render every field. */
export const HoldingFields = memo(function HoldingFields({
  form,
  context,
}: HoldingFormBinding): ReactElement {
  const { control } = form;
  const values = useWatch({ control }) as HoldingValues;
  const sectionProps = { form, values, context, preview: previewHolding(values, context) };
  return (
    <>
      <CatalogueLink {...sectionProps} />
      <PieceFields {...sectionProps} />
      <WeightFields {...sectionProps} />
      <Columns>
        <FormTextField
          control={control}
          name="weight.stoneGrams"
          label="Stones, each"
          placeholder="None"
          suffix="g"
          inputMode="decimal"
        />
        <FormTextField control={control} name="location" label="Location" placeholder="Optional" />
      </Columns>
      <LabelSuggestions form={form} name="location" />
      <PurchaseSection {...sectionProps} />
      <Section title="For your records" />
      <Columns>
        <FormTextField
          control={control}
          name="year"
          label="Year"
          placeholder="Optional"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="serialNumber"
          label="Serial number"
          placeholder="Optional"
          autoCapitalize="characters"
        />
      </Columns>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
        returnKeyType="default"
      />
    </>
  );
});
