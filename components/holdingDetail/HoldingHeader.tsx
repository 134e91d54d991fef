import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PriceCaveats } from '@/components/spot/PriceCaveats';
import { Badge } from '@/components/ui/Badge';
import { getGainTone } from '@/components/ui/gainTone';
import { HeadlineCard } from '@/components/ui/HeadlineCard';
import { HeadlineStats } from '@/components/ui/HeadlineStats';
import { Note } from '@/components/ui/Note';
import { PieceIcon } from '@/components/ui/PieceIcon';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { METAL_LABELS } from '@/constants/metals';
import { calculateChangeSincePurchase } from '@/domain/changeSincePurchase';
import type { Position } from '@/domain/positions';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/hooks/useLedger';
import { joinDetails } from '@/utils/text';

export function HoldingHeader({ position }: { position: Position }): ReactElement {
  const { holding, heldQuantity, fineGrams, meltValue } = position;
  const formatter = useFormatter();
  const change = calculateChangeSincePurchase(position, useLedger());
  const description = joinDetails([
    `${METAL_LABELS[holding.metal]} ${holding.form === 'other' ? 'piece' : holding.form}`,
    holding.year?.toString(),
    holding.location !== undefined && formatter.formatPrivateText(holding.location),
  ]);

  return (
    <>
      <ScreenTitle
        title={holding.name}
        leading={<PieceIcon metal={holding.metal} form={holding.form} size={64} />}
      >
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {heldQuantity > 0 ? (
            <Badge tone="onAccent" label={`${formatter.formatNumber(heldQuantity)} held`} />
          ) : (
            <Badge label="Disposed" />
          )}
          <Note numberOfLines={2} className="shrink">
            {description}
          </Note>
        </View>
      </ScreenTitle>
      {heldQuantity > 0 && (
        <HeadlineCard label="Melt value" figure={formatter.formatMoney(meltValue)}>
          <PriceCaveats metals={[holding.metal]} />
          <HeadlineStats
            stats={[
              {
                label: 'Fine weight',
                value: joinDetails([
                  formatter.formatWeight(fineGrams, 'g'),
                  formatter.formatWeight(fineGrams, 'ozt'),
                ]),
              },
              {
                label: 'Since purchase',
                value: change ? formatter.formatChange(change) : 'Unknown',
                tone: getGainTone(change?.amount, formatter),
              },
            ]}
          />
        </HeadlineCard>
      )}
    </>
  );
}
