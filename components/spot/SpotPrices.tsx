import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Columns, WIDE_COLUMN_WIDTH } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { calculateGoldSilverRatio } from '@/domain/prices';
import { useUnmaskedFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/useLedger';
import { usePalette } from '@/hooks/usePalette';
import { useSpot } from '@/hooks/useSpot';

import { SpotCard } from './SpotCard';

export function SpotPrices(): ReactElement {
  const formatter = useUnmaskedFormatter();
  const palette = usePalette();
  const ratio = calculateGoldSilverRatio(usePrices());
  const { isRefreshing, refreshPrices } = useSpot();
  return (
    <Section
      title="Spot prices"
      accessory={
        <View className="-my-3 -mr-3 flex-row items-center">
          {ratio !== null && (
            <Note>
              Gold:silver <Text variant="label">{formatter.formatNumber(ratio, 1)}</Text>
            </Note>
          )}
          {isRefreshing ? (
            <View className="h-11 w-11 justify-center">
              <ActivityIndicator aria-label="Updating prices" color={palette.muted} />
            </View>
          ) : (
            <IconButton
              icon={RefreshCw}
              tone="plain"
              label="Refresh prices"
              onPress={refreshPrices}
            />
          )}
        </View>
      }
    >
      <View className="gap-3">
        <Columns minimumWidth={WIDE_COLUMN_WIDTH}>
          <SpotCard metal="gold" />
          <SpotCard metal="silver" />
        </Columns>
        <Columns minimumWidth={WIDE_COLUMN_WIDTH}>
          <SpotCard metal="platinum" />
          <SpotCard metal="palladium" />
        </Columns>
      </View>
    </Section>
  );
}
