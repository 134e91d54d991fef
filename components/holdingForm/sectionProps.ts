import type { HoldingFormContext, HoldingPreview } from '@/domain/forms/holdingForm';
import type { HoldingValues } from '@/domain/forms/holdingFormValues';
import type { HoldingFormApi } from '@/hooks/useHoldingForm';

export interface HoldingFormBinding {
  form: HoldingFormApi;
  context: HoldingFormContext;
}

/** The props of each section of the holding form. */
export interface HoldingSectionProps extends HoldingFormBinding {
  values: HoldingValues;
  preview: HoldingPreview;
}
