import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HoldingForm } from '@/components/holdingForm/HoldingForm';
import { StealthGate } from '@/components/lock/StealthGate';
import { MissingScreen } from '@/components/shell/MissingScreen';
import { buildEditValues } from '@/domain/forms/holdingFormValues';
import { useFormRules } from '@/hooks/useFormRules';
import { usePosition } from '@/hooks/useLedger';

export default function EditHoldingRoute(): ReactElement {
  const position = usePosition(useLocalSearchParams<{ id: string }>().id);
  const context = useFormRules();
  if (!position) return <MissingScreen subject="holding" />;
  return (
    <StealthGate>
      <HoldingForm
        key={position.holding.id}
        defaultValues={buildEditValues(position, context)}
        original={position}
      />
    </StealthGate>
  );
}
