import type { ReactElement } from 'react';

import { PieceIcon } from '@/components/ui/PieceIcon';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { METAL_LABELS, type Metal } from '@/constants/metals';
import { describeQuoteCaveat } from '@/domain/prices';
import { useUnmaskedFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/useLedger';
import { useNow } from '@/hooks/useNow';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function MetalTitle({ metal }: { metal: Metal }): ReactElement {
  const formatter = useUnmaskedFormatter();
  const now = useNow();
  const quote = usePrices()[metal];
  const subtitle = quote
    ? joinDetails([
        `${formatter.formatUnitPrice(quote.price)} / ozt at ${formatTimestamp(quote.fetchedAt, now)}`,
        describeQuoteCaveat(quote, now),
      ])
    : 'No price';
  return (
    <ScreenTitle
      title={METAL_LABELS[metal]}
      subtitle={subtitle}
      leading={<PieceIcon metal={metal} size={52} />}
    />
  );
}
