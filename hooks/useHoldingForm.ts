import { useEffect, useState } from 'react';
import { useForm, type FieldPath, type UseFormReturn } from 'react-hook-form';

import {
  createHoldingFormSchema,
  type HoldingFormContext,
  type HoldingFormOutput,
} from '@/domain/forms/holdingForm';
import type { HoldingValues } from '@/domain/forms/holdingFormValues';
import { DEFAULT_FILTER } from '@/domain/holdingFilter';
import { upsertHolding } from '@/domain/ledgerUpdates';

import { navigateToHoldings } from './navigation';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';
import { createResolver } from './useFormRules';
import { SAVE_FAILURE_MESSAGE, useSaveLedger } from './useSaveLedger';
import { useServices } from './useServices';
import { useStores } from './useStores';

export type HoldingFormApi = UseFormReturn<HoldingValues, unknown, HoldingFormOutput>;

/**
 * A typed value belongs to the fields that it was typed for, so a change to any of them clears it.
 */
const DEPENDENT_FIELDS: { name: FieldPath<HoldingValues>; sources: FieldPath<HoldingValues>[] }[] =
  [
    { name: 'purchase.spot', sources: ['metal', 'purchase.date', 'purchase.currency'] },
    {
      name: 'purchase.convertedCost',
      sources: [
        'purchase.currency',
        'purchase.price',
        'purchase.priceBasis',
        'purchase.postage',
        'purchase.vat',
      ],
    },
  ];

function useDependentFieldReset({ subscribe, getValues, setValue }: HoldingFormApi): void {
  useEffect(() => {
    const sourceKeys = DEPENDENT_FIELDS.map(({ sources }) => getValues(sources).join());
    return subscribe({
      formState: { values: true },
      callback: () =>
        DEPENDENT_FIELDS.forEach(({ name, sources }, index) => {
          const sourceKey = getValues(sources).join();
          if (sourceKey === sourceKeys[index]) return;
          sourceKeys[index] = sourceKey;
          setValue(name, '');
        }),
    });
  }, [subscribe, getValues, setValue]);
}

export function useHoldingForm(
  defaultValues: HoldingValues,
  context: HoldingFormContext,
): { form: HoldingFormApi; submitForm: () => void; isSaving: boolean } {
  const { clock, random } = useServices();
  const { navigation } = useStores();
  const saveLedger = useSaveLedger();
  const { original } = context;
  // The id is fixed for the life of the form, so a retried save cannot add the holding twice.
  const [id] = useState(() => original?.holding.id ?? random.createId());
  const form: HoldingFormApi = useForm({
    defaultValues,
    resolver: createResolver((values: HoldingValues) => createHoldingFormSchema(values, context)),
    mode: 'onTouched',
  });
  const markSaved = useDiscardGuard(form.formState.isDirty, navigateToHoldings);
  useDependentFieldReset(form);

  async function saveHolding(output: HoldingFormOutput): Promise<void> {
    const updatedAt = clock.getNow().toISOString();
    const { createdAt = updatedAt, importHash } = original?.holding ?? {};
    const holding = { ...output.holding, id, importHash, createdAt, updatedAt };
    const purchase = output.purchase && {
      ...output.purchase,
      id: original?.purchase?.id ?? random.createId(),
      holdingId: id,
    };
    const isSaved = await saveLedger(
      (ledger) => upsertHolding(ledger, holding, purchase),
      original ? 'Changes saved' : 'Added to your ledger',
    );
    if (!isSaved) return;
    // An earlier search or filter could hide the new holding.
    if (!original) navigation.setState({ holdingFilter: DEFAULT_FILTER });
    markSaved();
  }

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(saveHolding),
    SAVE_FAILURE_MESSAGE,
  );
  return { form, submitForm, isSaving };
}
