import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartSeries } from '@/components/charts/chartGeometry';
import { HistoryChart } from '@/components/charts/HistoryChart';
import { PriceCaveats } from '@/components/spot/PriceCaveats';
import { HeadlineCard } from '@/components/ui/HeadlineCard';
import { Note } from '@/components/ui/Note';
import type { Metal } from '@/constants/metals';
import { BRAND_COLORS } from '@/constants/theme';
import { buildCostSteps, clipCostSteps } from '@/domain/costSummary';
import { buildTimePoints, getSnapshotMetalValue } from '@/domain/history';
import type { Position } from '@/domain/positions';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger, useTotals } from '@/hooks/useLedger';
import type { DailySnapshot } from '@/types/spot';

const LEGEND_ENTRIES = [
  { label: 'Melt value', swatchClassName: 'h-0.5 w-3 bg-accent' },
  { label: 'Cost', swatchClassName: 'h-0.5 w-3 border-x-4 border-foreground' },
  { label: 'Purchase', swatchClassName: 'h-2 w-2 rounded-full bg-foreground' },
];

function ChartLegend(): ReactElement {
  return (
    <View className="mt-2 flex-row flex-wrap gap-x-4">
      {LEGEND_ENTRIES.map(({ label, swatchClassName }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className={swatchClassName} />
          <Note>{label}</Note>
        </View>
      ))}
    </View>
  );
}

export function MetalValueCard({
  metal,
  positions,
}: {
  metal: Metal;
  positions: Position[];
}): ReactElement {
  const formatter = useFormatter();
  const {
    snapshots,
    settings: { currency },
  } = useLedger();
  const { meltValue, fineGrams } = useTotals().byMetal[metal];
  const costSteps = useMemo(
    () => buildCostSteps(positions, currency, snapshots),
    [positions, currency, snapshots],
  );

  function buildSeries(snapshotsInRange: DailySnapshot[]): ChartSeries[] {
    const points = buildTimePoints(snapshotsInRange, (snapshot) =>
      getSnapshotMetalValue(snapshot, metal, currency),
    );
    const steps = clipCostSteps(costSteps, points[0].date, points[points.length - 1].date);
    return [
      { points, color: BRAND_COLORS.champagne, style: 'area' },
      {
        points: steps,
        markers: steps.filter(({ hasPurchase }) => hasPurchase),
        color: BRAND_COLORS.white,
        style: 'steps',
      },
    ];
  }

  return (
    <HeadlineCard label="Melt value" figure={formatter.formatMoney(meltValue)}>
      <Note>
        {formatter.formatWeight(fineGrams, 'ozt')} · {formatter.formatWeight(fineGrams, 'g')} fine
      </Note>
      <PriceCaveats metals={[metal]} />
      <HistoryChart
        title="Melt value"
        height={124}
        initialRange="1Y"
        formatValue={formatter.formatMoney}
        buildSeries={buildSeries}
        legend={costSteps.length > 0 && <ChartLegend />}
      />
    </HeadlineCard>
  );
}
