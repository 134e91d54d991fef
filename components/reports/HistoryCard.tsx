import { useState, type ReactElement } from 'react';

import { HistoryChart } from '@/components/charts/HistoryChart';
import { Card } from '@/components/ui/Card';
import { ChipOptions } from '@/components/ui/ChipOptions';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { METAL_LABELS, METAL_OPTIONS, type Metal } from '@/constants/metals';
import { METAL_COLORS } from '@/constants/theme';
import { buildTimePoints } from '@/domain/history';
import { getSnapshotTotal } from '@/domain/snapshotLookup';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/hooks/useLedger';
import { usePalette } from '@/hooks/usePalette';
import { buildOptions } from '@/utils/options';
import { convertFromGrams, convertToGrams } from '@/utils/units';

const CHART_HEIGHT = 132;
const MEASURE_OPTIONS = buildOptions(['value', 'fineWeight'], {
  value: 'Value',
  fineWeight: 'Fine weight',
});

function ValueHistory(): ReactElement {
  const formatter = useFormatter();
  const palette = usePalette();
  const { currency } = useLedger().settings;
  return (
    <HistoryChart
      title="Melt value"
      height={CHART_HEIGHT}
      formatValue={formatter.formatMoney}
      formatTick={formatter.formatCompactMoney}
      buildSeries={(snapshots) => [
        {
          points: buildTimePoints(snapshots, (snapshot) => getSnapshotTotal(snapshot, currency)),
          color: palette.link,
          style: 'area',
        },
      ]}
    />
  );
}

/** Charts one metal at a time, since a stack's silver usually outweighs its gold many times. */
function FineWeightHistory(): ReactElement {
  const formatter = useFormatter();
  const {
    snapshots,
    settings: { displayUnit },
  } = useLedger();
  const metalOptions = METAL_OPTIONS.filter(({ value }) =>
    snapshots.some(({ fineOzt }) => fineOzt[value] > 0),
  );
  const [selectedMetal, setSelectedMetal] = useState<Metal>();
  const metal = selectedMetal ?? metalOptions[0]?.value ?? 'gold';
  return (
    <>
      <ChipRow>
        <ChipOptions options={metalOptions} selectedValues={[metal]} onPress={setSelectedMetal} />
      </ChipRow>
      <HistoryChart
        title={`${METAL_LABELS[metal]} fine weight`}
        height={CHART_HEIGHT}
        formatValue={(weight) => formatter.formatWeight(convertToGrams(weight, displayUnit))}
        formatTick={(weight) => formatter.formatEnteredWeight(weight, displayUnit)}
        buildSeries={(snapshotsInRange) => [
          {
            points: buildTimePoints(snapshotsInRange, ({ fineOzt }) =>
              convertFromGrams(convertToGrams(fineOzt[metal], 'ozt'), displayUnit),
            ),
            color: METAL_COLORS[metal].base,
            style: 'area',
          },
        ]}
      />
    </>
  );
}

export function HistoryCard(): ReactElement {
  const [measure, setMeasure] = useState('value');
  return (
    <Card className="gap-2.5 p-3.5">
      <SegmentedControl
        label="Chart of"
        options={MEASURE_OPTIONS}
        value={measure}
        onChange={setMeasure}
      />
      {measure === 'value' ? <ValueHistory /> : <FineWeightHistory />}
    </Card>
  );
}
