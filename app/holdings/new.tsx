import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HoldingForm } from '@/components/holdingForm/HoldingForm';
import { StealthGate } from '@/components/lock/StealthGate';
import { findCatalogueItem } from '@/domain/catalogue';
import {
  applyCatalogueItem,
  buildBlankValues,
  buildCopyValues,
} from '@/domain/forms/holdingFormValues';
import { useFormRules } from '@/hooks/useFormRules';
import { usePosition } from '@/hooks/useLedger';

export default function NewHoldingRoute(): ReactElement {
  const { copyOf, catalogueId } = useLocalSearchParams<{ copyOf?: string; catalogueId?: string }>();
  const context = useFormRules();
  const sourcePosition = usePosition(copyOf);
  if (sourcePosition) {
    return (
      <StealthGate>
        <HoldingForm defaultValues={buildCopyValues(sourcePosition.holding, context)} />
      </StealthGate>
    );
  }

  const item = findCatalogueItem(catalogueId);
  const blankValues = buildBlankValues(context);
  return (
    <HoldingForm
      defaultValues={item ? applyCatalogueItem(blankValues, item, context.region) : blankValues}
    />
  );
}
