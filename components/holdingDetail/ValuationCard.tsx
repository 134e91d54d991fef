import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { Note } from '@/components/ui/Note';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { findCatalogueItem } from '@/domain/catalogue';
import { calculateFineGrams } from '@/domain/fineWeight';
import { useFormatter, useUnmaskedFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/useLedger';
import { useNow } from '@/hooks/useNow';
import type { Holding } from '@/types/holding';
import { formatTimestamp } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function ValuationCard({ holding }: { holding: Holding }): ReactElement {
  const formatter = useFormatter();
  const spotFormatter = useUnmaskedFormatter();
  const now = useNow();
  const quote = usePrices()[holding.metal];
  const catalogueItem = findCatalogueItem(holding.catalogueId);
  return (
    <Section title="How it is valued">
      <RowGroup>
        <DetailRow
          label="Gross weight, each"
          value={formatter.formatEnteredWeight(holding.grossWeight, holding.weightUnit)}
        />
        {holding.stoneGrams > 0 && (
          <DetailRow
            label="Less stones"
            value={formatter.formatEnteredWeight(holding.stoneGrams, 'g')}
          />
        )}
        <DetailRow
          label="Fineness"
          value={joinDetails([
            holding.karat !== undefined && `${holding.karat} ct`,
            formatter.formatFineness(holding.fineness),
          ])}
        />
        <DetailRow
          label="Fine weight, each"
          value={formatter.formatWeight(calculateFineGrams(holding, 1), 'g')}
        />
        {quote ? (
          <DetailRow
            label={`${quote.isManual ? 'Your price' : 'Spot'} at ${formatTimestamp(quote.fetchedAt, now)}`}
            value={`${spotFormatter.formatUnitPrice(quote.price)} / ozt`}
          />
        ) : (
          <DetailRow label="Spot" value="No price" tone="warning" />
        )}
      </RowGroup>
      {catalogueItem && (
        <Note>Catalogue weight and fineness. Source: {catalogueItem.specSource}.</Note>
      )}
    </Section>
  );
}
