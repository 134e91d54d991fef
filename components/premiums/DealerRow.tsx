import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { DealerPremium } from '@/domain/premiumReport';
import { useFormatter } from '@/hooks/useFormatter';

interface DealerRowProps {
  summary: DealerPremium;
  /** The average that fills the bar. */
  highestPercent: number;
}

export function DealerRow({ summary, highestPercent }: DealerRowProps): ReactElement {
  const formatter = useFormatter();
  const hasBar = !formatter.isMasked && highestPercent > 0;
  return (
    <View accessible className="gap-2 px-3.5 py-3">
      <View className="flex-row gap-3">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2.5">
          <Text numberOfLines={2} className="shrink">
            {summary.dealer === undefined
              ? 'No dealer'
              : formatter.formatPrivateText(summary.dealer)}
          </Text>
          <Note>{formatter.formatCount(summary.purchaseCount, 'purchase')}</Note>
        </View>
        <Text isTabular>{formatter.formatPercent(summary.averagePercent)}</Text>
      </View>
      <ProgressBar fraction={hasBar ? summary.averagePercent / highestPercent : 0} />
    </View>
  );
}
