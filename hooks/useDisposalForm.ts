import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  buildDisposalValues,
  createDisposalFormSchema,
  type DisposalFormContext,
  type DisposalValues,
} from '@/domain/forms/disposalForm';
import { deleteDisposal, upsertRecords } from '@/domain/ledgerUpdates';
import type { Disposal } from '@/types/disposal';

import { navigateBack } from './navigation';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { createResolver } from './useFormRules';
import { SAVE_FAILURE_MESSAGE, useSaveLedger } from './useSaveLedger';

interface DisposalFormControls {
  form: UseFormReturn<DisposalValues, unknown, Disposal>;
  submitForm: () => void;
  isSaving: boolean;
  undoDisposal: () => void;
}

export function useDisposalForm(context: DisposalFormContext): DisposalFormControls {
  const saveLedger = useSaveLedger();
  const { requestConfirmation } = useFeedback();
  const form = useForm({
    defaultValues: buildDisposalValues(context),
    resolver: createResolver((values: DisposalValues) => createDisposalFormSchema(values, context)),
    mode: 'onTouched',
  });
  const markSaved = useDiscardGuard(form.formState.isDirty, navigateBack);

  async function saveDisposal(disposal: Disposal): Promise<void> {
    if (
      await saveLedger(
        (ledger) => upsertRecords(ledger, { disposals: [disposal] }),
        'Saved to the disposal log',
      )
    ) {
      markSaved();
    }
  }

  async function undoDisposal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this disposal?',
      message: 'It leaves the log, and its pieces return to your holding.',
      confirmLabel: 'Undo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (
      await saveLedger((ledger) => deleteDisposal(ledger, context.disposalId), 'Disposal undone')
    ) {
      markSaved();
    }
  }

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(saveDisposal),
    SAVE_FAILURE_MESSAGE,
  );
  return { form, submitForm, isSaving, undoDisposal };
}
