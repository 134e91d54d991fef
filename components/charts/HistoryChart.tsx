import ChartLine from 'lucide-react-native/icons/chart-line';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { selectSnapshotsInRange, type TimeRange } from '@/domain/history';
import { useLedger } from '@/hooks/useLedger';
import { useToday } from '@/hooks/useNow';
import type { DailySnapshot } from '@/types/spot';
import { formatDate } from '@/utils/dates';

import type { ChartSeries } from './chartGeometry';
import { ChartMessage } from './ChartMessage';
import { RangeSelector } from './RangeSelector';
import { TimeChart, type TimeChartProps } from './TimeChart';

const RANGE_SELECTOR_HEIGHT = 44;

interface HistoryChartProps extends Pick<TimeChartProps, 'height' | 'formatTick'> {
  /** Names the quantity in the summary for screen readers. */
  title: string;
  initialRange?: TimeRange;
  formatValue: (value: number) => string;
  /** Called with at least one snapshot. */
  buildSeries: (snapshots: DailySnapshot[]) => ChartSeries[];
  legend?: ReactNode;
}

/**
 * A `TimeChart` of the user's own snapshots, with its range selector and its stealth and empty
 * states.
 */
export function HistoryChart({
  title,
  initialRange = '3M',
  buildSeries,
  legend,
  ...chartProps
}: HistoryChartProps): ReactElement {
  const { height, formatValue } = chartProps;
  const { snapshots, settings } = useLedger();
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  if (settings.stealth) {
    return (
      <ChartMessage icon={EyeOff} message="Chart hidden" height={height + RANGE_SELECTOR_HEIGHT} />
    );
  }
  if (snapshots.length === 0) {
    return (
      <ChartMessage
        icon={ChartLine}
        message="No history yet. Cupel records a day each time it fetches prices."
        height={height}
      />
    );
  }

  const snapshotsInRange = selectSnapshotsInRange(snapshots, range, today);
  const series = snapshotsInRange.length > 0 ? buildSeries(snapshotsInRange) : [];
  const knownPoints = series[0]?.points.filter(({ value }) => value !== null) ?? [];

  function describePoint(index: number): string {
    const { value, date } = knownPoints[index];
    return `${formatValue(value ?? 0)} on ${formatDate(date)}`;
  }

  return (
    <View className="mt-2">
      {knownPoints.length > 1 ? (
        <>
          <View
            accessible
            role="img"
            aria-label={`${title} went from ${describePoint(0)} to ${describePoint(knownPoints.length - 1)}.`}
          >
            <TimeChart series={series} {...chartProps} />
          </View>
          {legend}
        </>
      ) : (
        <ChartMessage
          icon={ChartLine}
          height={height}
          message={
            knownPoints.length === 1
              ? `${describePoint(0)}. The chart starts with a second day.`
              : 'No complete day was recorded in this range.'
          }
        />
      )}
      {snapshots.length > 1 && <RangeSelector value={range} onChange={setRange} />}
    </View>
  );
}
