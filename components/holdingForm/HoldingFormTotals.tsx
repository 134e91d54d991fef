import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FooterStats } from '@/components/ui/FooterStats';
import { calculateMeltValue } from '@/domain/fineWeight';
import { previewHolding } from '@/domain/forms/holdingForm';
import type { HoldingValues } from '@/domain/forms/holdingFormValues';
import { describeQuoteCaveat } from '@/domain/prices';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/useLedger';
import { useNow } from '@/hooks/useNow';

import type { HoldingFormBinding } from './sectionProps';

export function HoldingFormTotals({
  form: { control },
  context,
}: HoldingFormBinding): ReactElement {
  const formatter = useFormatter();
  const now = useNow();
  const values = useWatch({ control }) as HoldingValues;
  const { fineGrams } = previewHolding({ ...values, hasPurchase: false }, context);
  const quote = usePrices()[values.metal];
  const meltValue = quote && fineGrams !== null ? calculateMeltValue(fineGrams, quote.price) : null;
  const caveat = quote && describeQuoteCaveat(quote, now);
  return (
    <FooterStats
      start={{ label: 'Fine weight', value: formatter.formatWeight(fineGrams, 'g') }}
      end={{
        label: caveat ? `Melt value (${caveat})` : 'Melt value',
        value: formatter.formatMoney(meltValue),
      }}
    />
  );
}
