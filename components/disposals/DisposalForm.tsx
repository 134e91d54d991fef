import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import { Columns, WIDE_COLUMN_WIDTH } from '@/components/ui/Columns';
import { Field } from '@/components/ui/Field';
import { FooterStats } from '@/components/ui/FooterStats';
import { FormDateField } from '@/components/ui/FormDateField';
import { FormQuantityField } from '@/components/ui/FormQuantityField';
import { FormTextField } from '@/components/ui/FormTextField';
import { getGainTone } from '@/components/ui/gainTone';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SelectField } from '@/components/ui/SelectField';
import { CURRENCY_OPTIONS } from '@/constants/currencies';
import {
  DISPOSAL_TYPE_LABELS,
  DISPOSAL_TYPES,
  DISPOSAL_TYPES_WITH_PROCEEDS,
} from '@/constants/disposals';
import { MISSING_VALUE } from '@/constants/placeholders';
import {
  getAvailableQuantity,
  previewDisposal,
  type DisposalValues,
} from '@/domain/forms/disposalForm';
import type { Position } from '@/domain/positions';
import { useDisposalForm } from '@/hooks/useDisposalForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormRules } from '@/hooks/useFormRules';
import { useServices } from '@/hooks/useServices';
import { buildOptions } from '@/utils/options';

const TYPE_OPTIONS = buildOptions(DISPOSAL_TYPES, DISPOSAL_TYPE_LABELS);

interface DisposalFormProps {
  position: Position;
  /** The disposal to correct. Omit to record a new one. */
  storedDisposalId?: string;
}

export function DisposalForm({ position, storedDisposalId }: DisposalFormProps): ReactElement {
  const formatter = useFormatter();
  const { random } = useServices();
  const [disposalId] = useState(() => storedDisposalId ?? random.createId());
  const context = { ...useFormRules(), position, disposalId };
  const {
    form: { control, setValue },
    submitForm,
    isSaving,
    undoDisposal,
  } = useDisposalForm(context);
  const values = useWatch({ control }) as DisposalValues;
  const preview = previewDisposal(values, context);
  const { currency } = preview ?? values;
  const isCostUnknown = preview?.costBasis === null;

  return (
    <Screen
      footer={
        <>
          <FooterStats
            start={{
              label: 'Cost of these pieces',
              value: isCostUnknown
                ? 'Unknown'
                : formatter.formatMoney(preview?.costBasis ?? null, currency),
            }}
            end={{
              label: 'Realised gain',
              value: preview ? formatter.formatGain(preview.realisedGain, currency) : MISSING_VALUE,
              tone: getGainTone(preview?.realisedGain, formatter),
            }}
          />
          <Button label="Save" isBusy={isSaving} onPress={submitForm} />
        </>
      }
    >
      <ScreenTitle
        title={storedDisposalId ? 'Correct a disposal' : 'Dispose'}
        subtitle={`${position.holding.name} · ${formatter.formatNumber(position.heldQuantity)} held`}
      />
      <Field label="What happened">
        <ChipRow>
          <ChipOptions
            options={TYPE_OPTIONS}
            selectedValues={[values.type]}
            onPress={(type) => setValue('type', type, { shouldDirty: true })}
          />
        </ChipRow>
      </Field>
      <Columns minimumWidth={WIDE_COLUMN_WIDTH}>
        <FormDateField control={control} name="date" label="Date" />
        <FormQuantityField
          control={control}
          name="quantity"
          label="Quantity"
          maximum={context.isStealth ? undefined : getAvailableQuantity(context)}
        />
      </Columns>
      {DISPOSAL_TYPES_WITH_PROCEEDS.includes(values.type) ? (
        <Columns>
          <FormTextField
            control={control}
            name="proceeds"
            label="Proceeds, in total"
            inputMode="decimal"
          />
          <SelectField
            label="Currency"
            options={CURRENCY_OPTIONS}
            value={currency}
            onChange={(value) => setValue('currency', value, { shouldDirty: true })}
          />
        </Columns>
      ) : (
        <Note>There are no proceeds, so the log counts what these pieces cost as a loss.</Note>
      )}
      {isCostUnknown && (
        <Note>
          {position.purchase
            ? `You paid in ${position.purchase.currency}, and no ${currency} rate was recorded that day, so the gain is unknown.`
            : 'This holding has no purchase, so the gain is unknown.'}
        </Note>
      )}
      {storedDisposalId !== undefined && (
        <Button
          variant="outline"
          icon={Undo2}
          label="Undo this disposal"
          className="mt-2"
          onPress={undoDisposal}
        />
      )}
    </Screen>
  );
}
