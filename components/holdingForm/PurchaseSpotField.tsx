import type { ReactElement } from 'react';

import { FormSegmentedControl } from '@/components/ui/FormSegmentedControl';
import { FormTextField } from '@/components/ui/FormTextField';
import { PRICE_UNIT_OPTIONS } from '@/constants/units';
import { findRecordedSpot } from '@/domain/forms/purchaseForm';
import { useUnmaskedFormatter } from '@/hooks/useFormatter';
import { convertUnitPrice } from '@/utils/units';

import type { HoldingSectionProps } from './sectionProps';

function describeSpotSource(isTyped: boolean, hasRecordedSpot: boolean): string {
  if (isTyped) return 'Using the price you typed.';
  return hasRecordedSpot
    ? 'Using the price Cupel recorded that day. Type to use another.'
    : 'No price was recorded that day. Type it to see the premium.';
}

export function PurchaseSpotField({
  form: { control },
  values: { metal, purchase },
  context,
}: HoldingSectionProps): ReactElement {
  const formatter = useUnmaskedFormatter();
  const recordedSpot = findRecordedSpot(purchase, { ...context, metal });
  return (
    <FormTextField
      control={control}
      name="purchase.spot"
      label="Spot on the day"
      inputMode="decimal"
      placeholder={
        recordedSpot === null
          ? `In ${purchase.currency}`
          : formatter.formatUnitPrice(
              convertUnitPrice(recordedSpot, 'ozt', purchase.spotUnit),
              purchase.currency,
            )
      }
      hint={describeSpotSource(purchase.spot.trim() !== '', recordedSpot !== null)}
      accessory={
        <FormSegmentedControl
          control={control}
          name="purchase.spotUnit"
          label="Spot unit"
          options={PRICE_UNIT_OPTIONS}
        />
      }
    />
  );
}
