import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { HoldingValues } from '@/domain/forms/holdingFormValues';
import type { Position } from '@/domain/positions';
import { useFormRules } from '@/hooks/useFormRules';
import { useHoldingForm } from '@/hooks/useHoldingForm';

import { HoldingFields } from './HoldingFields';
import { HoldingFormTotals } from './HoldingFormTotals';

interface HoldingFormProps {
  defaultValues: HoldingValues;
  /** The stored position, when the form edits one. Like `defaultValues`, it is read once. */
  original?: Position;
}

export function HoldingForm(props: HoldingFormProps): ReactElement {
  const [original] = useState(props.original ?? null);
  const rules = useFormRules();
  const context = useMemo(() => ({ ...rules, original }), [rules, original]);
  const { form, submitForm, isSaving } = useHoldingForm(props.defaultValues, context);

  return (
    <Screen
      footer={
        <>
          <HoldingFormTotals form={form} context={context} />
          <Button label="Save" isBusy={isSaving} onPress={submitForm} />
        </>
      }
    >
      <ScreenTitle title={original ? 'Edit holding' : 'Add a piece'} />
      <HoldingFields form={form} context={context} />
    </Screen>
  );
}
