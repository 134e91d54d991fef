import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { FooterStats } from '@/components/ui/FooterStats';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';
import { calculateMeltValue } from '@/domain/fineWeight';
import { previewHolding } from '@/domain/forms/holdingForm';
import type { HoldingValues } from '@/domain/forms/holdingFormValues';
import type { Position } from '@/domain/positions';
import { describeQuoteCaveat } from '@/domain/prices';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormRules } from '@/hooks/useFormRules';
import { useHoldingForm } from '@/hooks/useHoldingForm';
import { usePrices } from '@/hooks/useLedger';
import { useNow } from '@/hooks/useNow';

import { CatalogueLink } from './CatalogueLink';
import { LabelSuggestions } from './LabelSuggestions';
import { PieceFields } from './PieceFields';
import { PurchaseSection } from './PurchaseSection';
import { WeightFields } from './WeightFields';

interface HoldingFormProps {
  defaultValues: HoldingValues;
  /** The stored position, when the form edits one. */
  original?: Position;
}

export function HoldingForm({ defaultValues, original }: HoldingFormProps): ReactElement {
  const formatter = useFormatter();
  const now = useNow();
  const context = { ...useFormRules(), original: original ?? null };
  const { form, submitForm, isSaving } = useHoldingForm(defaultValues, context);
  const { control } = form;
  const values = useWatch({ control }) as HoldingValues;
  const preview = previewHolding(values, context);
  const sectionProps = { form, values, preview, context };

  const quote = usePrices()[values.metal];
  const meltValue =
    quote && preview.fineGrams !== null ? calculateMeltValue(preview.fineGrams, quote.price) : null;
  const caveat = quote && describeQuoteCaveat(quote, now);

  return (
    <Screen
      footer={
        <>
          <FooterStats
            start={{ label: 'Fine weight', value: formatter.formatWeight(preview.fineGrams, 'g') }}
            end={{
              label: caveat ? `Melt value (${caveat})` : 'Melt value',
              value: formatter.formatMoney(meltValue),
            }}
          />
          <Button label="Save" isBusy={isSaving} onPress={submitForm} />
        </>
      }
    >
      <ScreenTitle title={original ? 'Edit holding' : 'Add a piece'} />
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
    </Screen>
  );
}
