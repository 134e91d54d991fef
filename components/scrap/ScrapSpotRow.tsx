import { useState, type ReactElement } from 'react';

import { ManualPriceSheet } from '@/components/spot/ManualPriceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { Text } from '@/components/ui/Text';
import { METAL_LABELS, type Metal } from '@/constants/metals';
import { describeQuoteCaveat } from '@/domain/prices';
import { useUnmaskedFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { ScrapCalculator } from '@/hooks/useScrapCalculator';
import type { SpotQuote } from '@/types/spot';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function ScrapSpotRow({
  metal,
  calculator,
}: {
  metal: Metal;
  calculator: ScrapCalculator;
}): ReactElement {
  const formatter = useUnmaskedFormatter();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const quote = calculator.prices[metal];
  const isTypedHere = quote !== null && quote === calculator.typedPrices[metal];

  async function setTypedQuote(typedQuote: SpotQuote | null): Promise<boolean> {
    calculator.setTypedPrices({ ...calculator.typedPrices, [metal]: typedQuote });
    return true;
  }

  return (
    <>
      <ListRow
        title={quote ? `${formatter.formatUnitPrice(quote.price)} / ozt` : 'No price'}
        subtitle={joinDetails([
          METAL_LABELS[metal],
          quote && (describeQuoteCaveat(quote, now) ?? formatTimestamp(quote.fetchedAt, now)),
        ])}
        leading={<PieceIcon metal={metal} />}
        trailing={
          <Text variant="label" tone="link">
            {isTypedHere ? 'Remove' : 'Type a price'}
          </Text>
        }
        onPress={() => (isTypedHere ? setTypedQuote(null) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <ManualPriceSheet
          metal={metal}
          hint="Used for this calculation only."
          onSubmit={setTypedQuote}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
