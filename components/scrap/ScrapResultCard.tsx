import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PriceCaveats } from '@/components/spot/PriceCaveats';
import { getGainTone } from '@/components/ui/gainTone';
import { HeadlineCard } from '@/components/ui/HeadlineCard';
import { HeadlineStats } from '@/components/ui/HeadlineStats';
import { Note } from '@/components/ui/Note';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MISSING_VALUE } from '@/constants/placeholders';
import { calculateChange, calculatePercent } from '@/domain/change';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings } from '@/hooks/useLedger';
import type { ScrapCalculator } from '@/hooks/useScrapCalculator';
import type { MinorUnits } from '@/types/primitives';
import { joinDetails } from '@/utils/text';

function OfferComparison({
  meltValue,
  offer,
}: {
  meltValue: MinorUnits;
  offer: MinorUnits;
}): ReactElement {
  const formatter = useFormatter();
  const gap = calculateChange(meltValue, offer, useSettings().currency);
  const offerPercent = calculatePercent(offer, meltValue);
  return (
    <View className="mt-3">
      <ProgressBar fraction={(offerPercent ?? 0) / 100} />
      <HeadlineStats
        hasDivider={false}
        stats={[
          { label: 'Offer is', value: `${formatter.formatPercent(offerPercent)} of melt` },
          {
            label: 'Gap',
            value: formatter.formatChange(gap),
            tone: getGainTone(gap.amount, formatter),
          },
        ]}
      />
    </View>
  );
}

interface ScrapResultCardProps {
  calculator: ScrapCalculator;
  offer: MinorUnits | undefined;
}

export function ScrapResultCard({
  calculator: { valuation, prices, hasInvalidLine },
  offer,
}: ScrapResultCardProps): ReactElement {
  const formatter = useFormatter();
  const { metals, meltValue } = valuation;
  if (metals.length === 0) {
    return (
      <HeadlineCard label="Melt value" figure={MISSING_VALUE}>
        <Note>Enter a weight to see what the metal is worth</Note>
      </HeadlineCard>
    );
  }
  return (
    <HeadlineCard label="Melt value" figure={formatter.formatTotal(meltValue)}>
      <Note>
        {joinDetails(
          metals.map(
            ({ metal, fineGrams }) => `${formatter.formatWeight(fineGrams, 'g')} fine ${metal}`,
          ),
        )}
      </Note>
      <PriceCaveats metals={metals.map(({ metal }) => metal)} prices={prices} />
      {hasInvalidLine && <Note tone="warning">Leaves out any item marked below</Note>}
      {meltValue !== null && offer !== undefined && (
        <OfferComparison meltValue={meltValue} offer={offer} />
      )}
    </HeadlineCard>
  );
}
