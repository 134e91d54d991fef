import type { HoldingFormContext, HoldingPreview } from '@/domain/forms/holdingForm';
import type { HoldingValues } from '@/domain/forms/holdingFormValues';
import type { HoldingFormApi } from '@/hooks/useHoldingForm';

/** The props of each section of the holding form. */
export interface HoldingSectionProps {
  form: HoldingFormApi;
  values: HoldingValues;
  preview: HoldingPreview;
  context: HoldingFormContext;
}
