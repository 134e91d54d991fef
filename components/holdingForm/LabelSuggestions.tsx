import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import type { HoldingFormApi } from '@/hooks/useHoldingForm';
import { useLabelSuggestions } from '@/hooks/useLabelSuggestions';
import { buildOptions } from '@/utils/options';

interface LabelSuggestionsProps {
  form: HoldingFormApi;
  name: 'location' | 'purchase.dealer';
}

export function LabelSuggestions({ form, name }: LabelSuggestionsProps): ReactElement | null {
  const text = useWatch({ control: form.control, name });
  const suggestions = useLabelSuggestions(name === 'location' ? 'location' : 'dealer', text);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      <ChipOptions
        options={buildOptions(suggestions)}
        selectedValues={[text]}
        onPress={(label) => form.setValue(name, label, { shouldDirty: true, shouldValidate: true })}
      />
    </ChipRow>
  );
}
