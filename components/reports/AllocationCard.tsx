import ChartPie from 'lucide-react-native/icons/chart-pie';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { ChartMessage } from '@/components/charts/ChartMessage';
import { DonutChart } from '@/components/charts/DonutChart';
import { PriceCaveats } from '@/components/spot/PriceCaveats';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { METAL_COLORS, SHARE_COLORS } from '@/constants/theme';
import {
  calculateAllocation,
  type AllocationDimension,
  type AllocationShare,
} from '@/domain/allocation';
import { calculatePercent } from '@/domain/change';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenFilteredHoldings } from '@/hooks/useHoldingFilter';
import { usePositions, useTotals } from '@/hooks/useLedger';
import { buildOptions } from '@/utils/options';
import { joinDetails } from '@/utils/text';

const DONUT_SIZE = 116;
const LEGEND_WIDTH = 150;
const DIMENSION_OPTIONS = buildOptions<AllocationDimension>(['metal', 'form', 'location'], {
  metal: 'Metal',
  form: 'Form',
  location: 'Location',
});

function getShareColor({ filter }: AllocationShare, index: number): string {
  return filter.metals ? METAL_COLORS[filter.metals[0]].base : SHARE_COLORS[index];
}

function LegendRow({
  share: { label, value, isIncomplete, filter },
  color,
}: {
  share: AllocationShare;
  color: string;
}): ReactElement {
  const formatter = useFormatter();
  const { pricedValue } = useTotals();
  const openFilteredHoldings = useOpenFilteredHoldings();
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens these holdings"
      onPress={() => openFilteredHoldings(filter)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: color }} />
      <View className="flex-1">
        <View className="flex-row justify-between gap-2">
          <Text variant="paragraph" numberOfLines={1} className="shrink">
            {filter.locationKeys ? formatter.formatPrivateText(label) : label}
          </Text>
          <Text isTabular>
            {formatter.formatPercent(value === null ? null : calculatePercent(value, pricedValue))}
          </Text>
        </View>
        <Note isTabular>
          {value === null
            ? 'No price'
            : joinDetails([formatter.formatMoney(value), isIncomplete && 'incomplete'])}
        </Note>
      </View>
    </Pressable>
  );
}

export function AllocationCard(): ReactElement {
  const { isMasked } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const positions = usePositions();
  const { heldMetals, meltValue } = useTotals();
  const [dimension, setDimension] = useState<AllocationDimension>('metal');
  const shares = useMemo(() => calculateAllocation(positions, dimension), [positions, dimension]);
  const slices = shares.map((share, index) => ({
    value: share.value ?? 0,
    color: getShareColor(share, index),
  }));

  return (
    <Card className="gap-3 p-3.5">
      <SegmentedControl
        label="Allocation by"
        options={DIMENSION_OPTIONS}
        value={dimension}
        onChange={setDimension}
      />
      {shares.length === 0 ? (
        <ChartMessage
          icon={ChartPie}
          message="Add a piece to see how your stack divides."
          height={DONUT_SIZE}
        />
      ) : (
        <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-2">
          <View
            accessible
            role="img"
            aria-label={
              isMasked ? 'Chart hidden' : `Melt value by ${dimension}. Each share is listed next.`
            }
          >
            <DonutChart slices={isMasked ? [] : slices} size={DONUT_SIZE} />
            <View className="absolute inset-0 items-center justify-center">
              {isMasked && <Icon icon={EyeOff} color="muted" />}
              {meltValue === null && (
                <Text variant="caption" tone="warning" allowFontScaling={false}>
                  Incomplete
                </Text>
              )}
            </View>
          </View>
          <View className="min-w-0 shrink grow" style={{ flexBasis: LEGEND_WIDTH * fontScale }}>
            {shares.map((share, index) => (
              <LegendRow key={index} share={share} color={slices[index].color} />
            ))}
          </View>
        </View>
      )}
      <PriceCaveats metals={heldMetals} />
    </Card>
  );
}
