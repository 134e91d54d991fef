import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { METAL_LABELS, type Metal } from '@/constants/metals';
import { PRICE_UNIT_OPTIONS, type DisplayUnit } from '@/constants/units';
import { createSpotField } from '@/domain/forms/fieldSchemas';
import { useSettings } from '@/hooks/useLedger';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/useSaveLedger';
import { useServices } from '@/hooks/useServices';
import type { SpotQuote } from '@/types/spot';

interface ManualPriceSheetProps {
  metal: Metal;
  hint: string;
  /** Resolves false if the quote could not be saved, which keeps the sheet open. */
  onSubmit: (quote: SpotQuote) => Promise<boolean>;
  onClose: () => void;
}

export function ManualPriceSheet({
  metal,
  hint,
  onSubmit,
  onClose,
}: ManualPriceSheetProps): ReactElement {
  const { region, clock } = useServices();
  const { currency } = useSettings();
  const [text, setText] = useState('');
  const [unit, setUnit] = useState<DisplayUnit>('ozt');
  const [error, setError] = useState<string>();

  async function submitPrice(): Promise<void> {
    const { data: price, error: parseError } = createSpotField(region, unit).safeParse(text);
    if (price === undefined) return setError(parseError?.issues[0].message ?? 'Enter a price.');
    const isSaved = await onSubmit({
      metal,
      currency,
      price,
      fetchedAt: clock.getNow().toISOString(),
      isManual: true,
    });
    if (isSaved) onClose();
    else setError(SAVE_FAILURE_MESSAGE);
  }

  return (
    <Sheet
      title="Enter a price"
      onClose={onClose}
      footer={<Button label="Use this price" onPress={submitPrice} />}
    >
      <TextField
        label={`${METAL_LABELS[metal]} spot`}
        value={text}
        onChangeText={setText}
        suffix={currency}
        inputMode="decimal"
        hint={hint}
        error={error}
        accessory={
          <SegmentedControl
            label="Price unit"
            options={PRICE_UNIT_OPTIONS}
            value={unit}
            onChange={setUnit}
          />
        }
      />
    </Sheet>
  );
}
